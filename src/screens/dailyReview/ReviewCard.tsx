import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FindingFieldSheet } from '../../components/findings/FindingFieldSheet';
import { FindingPageCard } from '../../components/findings/FindingPageCard';
import { getReasonBadges } from '../../components/findings/reasonBadges';
import { StatusBadge } from '../../components/findings/StatusBadge';
import { DueBadge } from '../../components/followUp/DueBadge';
import { AppPressable } from '../../components/ui/AppPressable';
import { Badge } from '../../components/ui/Badge';
import { Chip } from '../../components/ui/Chip';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { spacing } from '../../constants/theme';
import type { FindingSummary } from '../../domain/findingSummary';
import { getListField, LIST_KINDS, type ListKind } from '../../domain/records';
import { useDueState } from '../../hooks/useDueState';
import { useListItems } from '../../hooks/useListItems';

export function ReviewCard({ finding }: { finding: FindingSummary }): ReactElement {
  const listItems = useListItems();
  const dueState = useDueState(finding, listItems);
  const [openKind, setOpenKind] = useState<ListKind | null>(null);
  const status = listItems.find(({ id }) => id === finding.statusId);
  const chipKinds = LIST_KINDS.filter((kind) => kind !== 'status' || status === undefined);
  // A missing field is shown by its chip.
  const reasonBadges = finding.needsReview
    ? getReasonBadges(finding, listItems).filter(({ tone }) => tone !== 'add')
    : [];

  const badges = (
    <>
      {dueState && <DueBadge dueState={dueState} />}
      {status && (
        <AppPressable
          label={`Status, ${status.name}`}
          onPress={() => setOpenKind('status')}
          style={styles.status}
        >
          <StatusBadge status={status} />
        </AppPressable>
      )}
      {reasonBadges.map(({ label, tone, icon }) => (
        <Badge key={label} label={label} tone={tone} icon={icon} />
      ))}
    </>
  );

  return (
    <ScrollBody>
      <FindingPageCard finding={finding} badges={badges}>
        <View style={styles.chips}>
          {chipKinds.map((kind) => {
            const { title, singular } = LIST_KIND_LABELS[kind];
            const item = listItems.find(({ id }) => id === finding[getListField(kind)]);
            const openPicker = (): void => setOpenKind(kind);
            return item ? (
              <Chip
                key={kind}
                label={item.name}
                accessibilityLabel={`${title}, ${item.name}`}
                dotColor={item.color}
                onPress={openPicker}
              />
            ) : (
              <Chip
                key={kind}
                label={title}
                accessibilityLabel={`Add ${singular}`}
                variant="add"
                icon={Plus}
                onPress={openPicker}
              />
            );
          })}
        </View>
      </FindingPageCard>
      {openKind && <FindingFieldSheet finding={finding} kind={openKind} onClose={() => setOpenKind(null)} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits a full-size touch target into the line of badges.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    marginVertical: -13,
    paddingVertical: 13,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
