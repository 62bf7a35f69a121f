import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {IncrementalChildren} from '../../components/IncrementalChildren';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionLabel} from '../../components/SectionLabel';
import {useServices} from '../../hooks/useServices';
import {AppearanceCard} from './components/AppearanceCard';
import {BatteryModeCard} from './components/BatteryModeCard';
import {DeleteAccountCard} from './components/DeleteAccountCard';
import {DownloadsCard} from './components/DownloadsCard';
import {LineupVersionCard} from './components/LineupVersionCard';
import {NotificationsCard} from './components/NotificationsCard';
import {PrivacyCard} from './components/PrivacyCard';
import {ProfileCard} from './components/ProfileCard';

const SECTIONS_PER_FRAME = 3;

export function SettingsScreen(): ReactElement {
  const {appVersion} = useServices();
  return (
    <Screen>
      <ScreenHeader overline="Pennant" title="Settings" />
      <ScreenScrollView>
        <IncrementalChildren batchSize={SECTIONS_PER_FRAME}>
          <ProfileCard />
          <BatteryModeCard />
          <LineupVersionCard />
          <SectionLabel label="Notifications" />
          <NotificationsCard />
          <SectionLabel label="Friends and privacy" />
          <PrivacyCard />
          <SectionLabel label="On this phone" />
          <AppearanceCard />
          <DownloadsCard />
          <SectionLabel label="Account" />
          <DeleteAccountCard />
          <AppText variant="caption" isCentered>
            Pennant is made by fans. It isn’t affiliated with any festival,
            artist or venue.
          </AppText>
          <AppText
            variant="caption"
            isCentered>{`Version ${appVersion}`}</AppText>
        </IncrementalChildren>
      </ScreenScrollView>
    </Screen>
  );
}
