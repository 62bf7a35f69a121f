import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Tag} from '../../../components/Tag';
import {useTheme} from '../../../theme/useTheme';
import type {DataCategory} from '../dataCategories';

interface DataCategoryCardProps {
  category: DataCategory;
}

export function DataCategoryCard({
  category,
}: DataCategoryCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Card>
      <ListRow
        icon={category.icon}
        title={category.title}
        subtitle={category.description}
      />
      <View
        accessible
        role="group"
        aria-label={`Who sees it: ${category.audience}. How long it is kept: ${category.retention}.`}
        style={styles.tags}>
        <Tag
          icon="eye-outline"
          label={category.audience}
          color={colors.accent}
        />
        <Tag
          icon="clock-outline"
          label={category.retention}
          color={colors.textMuted}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: 14,
    paddingBottom: 14,
  },
});
