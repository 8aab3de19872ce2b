import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const MEMBERS = `
  private fun linkToPrivacyNote(request: android.content.Intent) {
    if (request.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      request.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    ) {
      request.action = android.content.Intent.ACTION_VIEW
      request.data = android.net.Uri.parse("evenkeel://privacy")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacyNote(intent)
    super.onNewIntent(intent)
  }
`;

const INSERTIONS = [
  { tag: 'privacy-link-members', anchor: /class MainActivity/, newSrc: MEMBERS },
  {
    tag: 'privacy-link-launch',
    anchor: /fun onCreate\(/,
    newSrc: '    intent?.let { linkToPrivacyNote(it) }',
  },
];

/** React Native cannot see Health Connect's two rationale intents, so they are turned into a deep link. */
const withPrivacyLink: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: mod.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return mod;
  });

export default withPrivacyLink;
