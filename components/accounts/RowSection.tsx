import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';

interface RowSectionProps {
  title?: string;
  /** List rows. */
  children: ReactNode;
  /** Shown below the card. */
  notice?: ReactNode;
}

export function RowSection({ title, children, notice }: RowSectionProps) {
  return (
    <View style={styles.section}>
      {title ? <SectionHeader title={title} size="small" /> : null}
      <Card padding={0}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {notice}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
