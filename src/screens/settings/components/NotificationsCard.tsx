import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {usePermission} from '../../../hooks/usePermission';
import {useSetting} from '../useSetting';
import {ChoiceRow} from './ChoiceRow';

const LEAD_TIME_OPTIONS = [
  {value: null, label: 'Off'},
  {value: 5, label: '5 min'},
  {value: 10, label: '10 min'},
  {value: 15, label: '15 min'},
];

export function NotificationsCard(): ReactElement {
  const permission = usePermission('notifications');
  const [arrivalAlerts, setArrivalAlerts] = useSetting('arrivalAlerts');
  const [leadMinutes, setLeadMinutes] = useSetting('reminderLeadMinutes');
  return (
    <RowGroup>
      {permission.isMissing && (
        <ListRow
          icon="bell-off-outline"
          title="Notifications are off"
          subtitle="Alerts and reminders need them"
          trailing={
            <Button {...permission.action} variant="tinted" size="compact" />
          }
        />
      )}
      <SwitchRow
        icon="bell-outline"
        title="Arrival notifications"
        subtitle="When a friend reaches your stage. Needs Share my location on."
        isOn={arrivalAlerts}
        onChange={setArrivalAlerts}
      />
      <ChoiceRow
        icon="alarm"
        title="Set reminders"
        subtitle={
          leadMinutes === null
            ? 'No reminders for starred sets'
            : `${leadMinutes} min before you need to start walking`
        }
        options={LEAD_TIME_OPTIONS}
        value={leadMinutes}
        onChange={setLeadMinutes}
      />
    </RowGroup>
  );
}
