import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { SectionLabel } from '../../components/ui/SectionLabel';
import type { ImageFile } from '../../domain/records';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { removeProfileImage, type ProfileImageField } from '../../services/report/reportProfile';

interface ProfileImageCardProps {
  field: ProfileImageField;
  title: string;
  image: ImageFile | null;
  icon: LucideIcon;
  isLoading?: boolean;
  onChoose: () => void;
}

export function ProfileImageCard({
  field,
  title,
  image,
  icon,
  isLoading,
  onChoose,
}: ProfileImageCardProps): ReactElement {
  const { fileStore } = useServiceContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useServiceMutation(removeProfileImage, { onSuccess: () => setIsConfirming(false) });
  const noun = title.toLowerCase();
  const chooseProps = { variant: 'secondary', isLoading, onPress: onChoose } as const;

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {image === null ? (
        <Button {...chooseProps} label={`Add ${noun}`} icon={icon} />
      ) : (
        <Card style={styles.card}>
          <Image
            accessible
            accessibilityLabel={`Your ${noun}`}
            source={{ uri: fileStore.getUri(image.filePath) }}
            contentFit="contain"
            style={styles.image}
          />
          <ButtonRow>
            <Button
              label="Remove"
              accessibilityLabel={`Remove ${noun}`}
              variant="ghost"
              onPress={() => setIsConfirming(true)}
            />
            <Button {...chooseProps} label="Change" accessibilityLabel={`Change ${noun}`} />
          </ButtonRow>
        </Card>
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Remove your ${noun}?`}
          message="Reports that you have already made keep it."
          confirmLabel="Remove"
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate(field)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  image: { height: 72 },
});
