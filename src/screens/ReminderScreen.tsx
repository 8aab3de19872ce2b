import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/editor/DateTimeField';
import { WeekdayChips } from '@/components/reminder/WeekdayChips';
import { PillButton } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Page, PageHeader } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Footnote, SectionLabel } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/context/locale';
import { momentAt, timeOf } from '@/domain/reminder';
import { useReminder } from '@/hooks/data/reminder';

export function ReminderScreen(): ReactElement {
  const { t } = useLocale();
  const { reminder, blocked, change, unblock } = useReminder();
  return (
    <Page header={<PageHeader title={t('reminder.title')} />}>
      <RowGroup>
        <SwitchRow
          lead={<IconDisc icon="notifications" tint="blue" />}
          title={t('reminder.title')}

          value={reminder.on}
          onChange={(on) => change({ on })}
        />
        {blocked && (
          <Row title={t('reminder.blocked')} tone="danger">
            <PillButton label={t('reminder.unblock')} onPress={unblock} />
          </Row>
        )}
        <Row lead={<IconDisc icon="time" tint="orange" />} title={t('editor.time')}>
          <DateTimeField
            label={t('editor.time')}
            mode="time"
            field={{
              text: momentAt(reminder.time),
              onChange: (moment) => moment && change({ time: timeOf(moment) }),
            }}
          />
        </Row>
      </RowGroup>
      <SectionLabel title={t('reminder.days')} />
      <WeekdayChips chosen={reminder.weekdays} onChange={(weekdays) => change({ weekdays })} />
      <Footnote text={t('reminder.detail')} />
    </Page>
  );
}
