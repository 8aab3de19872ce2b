// The phones' routers without their views, which in a browser add only headers and animations that are never shown.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import {
  useState,
  type CSSProperties,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

interface Built {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactElement }>;
}

/** Built when it is first shown. Covered, it is out of the keyboard's reach, but keeps its scroll position. */
function Layer({ shown, children }: PropsWithChildren<{ shown: boolean }>): ReactNode {
  const [built, setBuilt] = useState(shown);
  if (shown && !built) setBuilt(true);
  return (
    built && (
      <div aria-hidden={!shown} style={shown ? FILL : COVERED}>
        {children}
      </div>
    )
  );
}

function layers({ state, descriptors }: Built): ReactElement[] {
  return state.routes.map(({ key }, index) => (
    <Layer key={key} shown={index === state.index}>
      {descriptors[key]?.render()}
    </Layer>
  ));
}

function StackLayers(props: { children: ReactNode }): ReactElement {
  const stack = useNavigationBuilder(StackRouter, props);
  return stack.render(layers(stack));
}

function TabLayers({
  tabBar,
  ...props
}: {
  tabBar(tabs: Built): ReactNode;
  children: ReactNode;
}): ReactElement {
  const tabs = useNavigationBuilder(TabRouter, props);
  return tabs.render(
    <>
      {layers(tabs)}
      {tabBar(tabs)}
    </>,
  );
}

export const Stack: unknown = createNavigatorFactory(StackLayers)();
export const Tab: unknown = createNavigatorFactory(TabLayers)();

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'hidden',
};
const COVERED: CSSProperties = { ...FILL, visibility: 'hidden' };
