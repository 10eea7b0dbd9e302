import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { getFindingTitle, type FindingSummary } from '../../domain/findingSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PhotoImage } from '../photos/PhotoImage';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { getVisitSubtitle } from '../visits/getVisitSubtitle';

/** Below this window height, divided by the font scale, the photo shrinks to keep the title in view. */
const MIN_FULL_PHOTO_WINDOW_HEIGHT = 640;
/** A longer title is a paragraph, and is set as one. */
const MAX_HEADLINE_LENGTH = 100;

interface FindingPageCardProps {
  finding: FindingSummary;
  /** Shown after the Critical badge. */
  badges: ReactNode;
  children?: ReactNode;
}

/** The large card of a flow that shows one finding at a time: Daily Review and re-inspection. */
export function FindingPageCard({ finding, badges, children }: FindingPageCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { firstPhoto } = finding;
  const { height, fontScale } = useWindowDimensions();
  const aspectRatio = height / fontScale < MIN_FULL_PHOTO_WINDOW_HEIGHT ? 2 : 4 / 3;
  const title = getFindingTitle(finding);
  return (
    <Card style={styles.card}>
      {firstPhoto && (
        <AppPressable
          label="Open photo"
          onPress={() =>
            navigation.navigate('PhotoViewer', { findingId: finding.id, photoId: firstPhoto.id })
          }
        >
          <PhotoImage
            photo={firstPhoto}
            variant="report"
            contentFit="contain"
            isDark
            style={[styles.photo, { aspectRatio }]}
          />
        </AppPressable>
      )}
      <View style={styles.body}>
        <View style={styles.badges}>
          {finding.priority === 'critical' && <Badge label="Critical" tone="critical" />}
          {badges}
        </View>
        <AppText role="heading" variant={title.length > MAX_HEADLINE_LENGTH ? 'bodyMedium' : 'title'}>
          #{finding.sequenceNumber} {title}
        </AppText>
        {finding.text !== null && finding.transcript !== null && (
          <AppText color="textSecondary" numberOfLines={4}>
            {finding.transcript}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {getVisitSubtitle(finding.visitName, finding.visitSite)}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  photo: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.darkSurface,
  },
  body: { gap: 6, padding: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
