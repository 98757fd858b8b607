import type { PublicProfile } from '@wardroom/contracts/common';
import {
  Banner,
  createThemedStyles,
  Icon,
  IconTile,
  radius,
  spacing,
  Spinner,
  Text,
  TextButton,
  Touchable,
} from '@wardroom/design';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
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
  const { pendingPhoto, isUploading, uploadPhoto, discardPhoto } = useUploadAvatar(
    profile.id,
    onChange,
  );
  const pickedPhoto = useAttachmentUri(pendingPhoto, 'thumbnail');
  const hasPhoto = Boolean(pendingPhoto ?? profile.avatarId);
  const label = t(hasPhoto ? 'attachments.avatar.change' : 'attachments.avatar.add');
  const isBlank = !profile.avatarId && !profile.displayName.trim();
  const removePhoto = (): void => (pendingPhoto ? discardPhoto(pendingPhoto) : onChange(null));

  return (
    <>
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        disabled={isUploading}
        aria-busy={isUploading}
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
          {isUploading && (
            <View style={styles.uploadOverlay}>
              <Spinner size={28} color="white" />
            </View>
          )}
          <View style={styles.badge}>
            <Icon glyph={Camera} size={16} color="onAccent" />
          </View>
        </View>
        <Text variant="caption" weight="semibold" color={isUploading ? 'muted' : 'accent'}>
          {isUploading ? t('attachments.uploading') : label}
        </Text>
      </Touchable>
      {pendingPhoto && !isUploading && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            icon={CloudOff}
            message={t('common.photoNotUploaded')}
            trailing={
              <TextButton
                tone="warning"
                label={t('common.retry')}
                onPress={() => uploadPhoto(pendingPhoto)}
              />
            }
          />
        </View>
      )}
      <MediaPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        accepts="photo"
        onPicked={([photo]) => uploadPhoto(photo)}
        onRemove={hasPhoto ? removePhoto : undefined}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  notice: { alignSelf: 'stretch' },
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
