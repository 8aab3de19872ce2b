import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Page, PageHeader } from '@/components/ui/Page';
import { Radio } from '@/components/ui/Radio';
import { Row, RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { useChoose, useRemembered } from '@/hooks/data/preferences';
import { LANGUAGES } from '@/locales/languages';

export function LanguageScreen(): ReactElement {
  const { t } = useLocale();
  const { language = '' } = useRemembered();
  const choose = useChoose();
  return (
    <Page header={<PageHeader title={t('language.title')} />}>
      <View role="radiogroup" aria-label={t('language.title')}>
        <RowGroup>
          {[{ code: '', name: t('language.device') }, ...LANGUAGES].map(({ code, name }) => (
            <Radio
              key={code}
              label={name}
              checked={code === language}
              onPress={() => void choose({ language: code })}
            >
              <Row title={name} strong={code === language}>
                {code === language && <Icon name="checkmark-circle" size={24} />}
              </Row>
            </Radio>
          ))}
        </RowGroup>
      </View>
    </Page>
  );
}
