import type { ReactElement } from 'react';

import { haptics } from '@/services/haptics';

import { choiceKeys } from './keys';
import { Touchable, type TouchableProps } from './Touchable';

export function Radio({ checked, onPress, ...rest }: TouchableProps & { checked: boolean }): ReactElement {
  function choose(): void {
    if (!checked) haptics.tick();
    onPress();
  }
  return <Touchable role="radio" aria-checked={checked} onPress={choose} {...choiceKeys(choose)} {...rest} />;
}
