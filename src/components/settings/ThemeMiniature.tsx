import type { ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Polygon, Rect } from 'react-native-svg';

import type { ThemeChoice } from '@/domain/model';
import { PALETTES, type Scheme } from '@/theme/palette';

function Face({ scheme }: { scheme: Scheme }): ReactElement {
  const { page, hairline, ink } = PALETTES[scheme];
  return (
    <>
      <Rect width={100} height={60} fill={page} />
      <Rect x={11} y={10} width={78} height={21} rx={5} fill={hairline} />
      <Rect x={17} y={17.5} width={20} height={6} rx={3} fill={ink} />
      {[11, 38.5, 66].map((x) => (
        <Rect key={x} x={x} y={35} width={23} height={15} rx={4} fill={hairline} />
      ))}
    </>
  );
}

export function ThemeMiniature({ choice }: { choice: ThemeChoice }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 60" preserveAspectRatio="xMidYMid slice">
      <Face scheme={choice === 'dark' ? 'dark' : 'light'} />
      {choice === 'system' && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Polygon points="60,0 100,0 100,60 40,60" />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">
            <Face scheme="dark" />
          </G>
        </>
      )}
    </Svg>
  );
}
