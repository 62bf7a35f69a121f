import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import type {RootScreenProps} from '../../navigation/routes';
import {DataCategoryCard} from './components/DataCategoryCard';
import {DATA_CATEGORIES} from './dataCategories';

export function PrivacyScreen({
  navigation,
}: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        overline="Privacy"
        title="Your data"
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        <AppText>
          What Pennant collects, your location included, is linked to your
          anonymous account. There are no ads and no tracking.
        </AppText>
        {DATA_CATEGORIES.map(category => (
          <DataCategoryCard key={category.title} category={category} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
