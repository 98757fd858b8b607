import type { PublicProfile } from '@wardroom/contracts/common';
import {
  createThemedStyles,
  Icon,
  IconTile,
  radius,
  spacing,
  Spinner,
  Text,
  Touchable,
} from '@wardroom/design';
import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { MediaPickerSheet } from './MediaPickerSheet';
import { useAttachmentUri } from './use-attachment-uri';
import { useUploadAvatar } from './use-upload-avatar';
import { UserAvatar } from './UserAvatar';

interface AvatarPickerProps {
  profile: PublicProfile;
  /** Receives the id of a completed upload, or null when the user removes the photo. */
  onChange: (avatarId: string | null) => void;
}

const AVATAR_SIZE = 96;

export function AvatarPicker({ profile, onChange }: AvatarPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const upload = useUploadAvatar();
  const pickedPhoto = useAttachmentUri(upload.isPending ? upload.variables : null, 'thumbnail');
  const label = t(profile.avatarId ? 'attachments.avatar.change' : 'attachments.avatar.add');
  const isBlank = !profile.avatarId && !profile.displayName.trim();

  return (
    <>
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        disabled={upload.isPending}
        aria-busy={upload.isPending}
        style={styles.button}
      >
        <View>
          {isBlank ? (
            <IconTile icon={UserRound} shape="circle" size={AVATAR_SIZE} />
          ) : (
            <UserAvatar profile={profile} size={AVATAR_SIZE} />
          )}
          {pickedPhoto.status === 'ready' && (
            <Image source={{ uri: pickedPhoto.uri }} style={styles.pickedPhoto} />
          )}
          {upload.isPending && (
            <View style={styles.uploadOverlay}>
              <Spinner size={28} color="white" />
            </View>
          )}
          <View style={styles.badge}>
            <Icon glyph={Camera} size={16} color="onAccent" />
          </View>
        </View>
        <Text variant="caption" weight="semibold" color={upload.isPending ? 'muted' : 'accent'}>
          {upload.isPending ? t('attachments.uploading') : label}
        </Text>
      </Touchable>
      <MediaPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        accepts="photo"
        onPicked={([photo]) => upload.mutate(photo, { onSuccess: ({ id }) => onChange(id) })}
        onRemove={profile.avatarId ? () => onChange(null) : undefined}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  pickedPhoto: { ...StyleSheet.absoluteFill, borderRadius: radius.full },
  uploadOverlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.backdrop,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 7,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
