import { REACTION_EMOJIS } from '@wardroom/contracts/chat';
import {
  Column,
  controlSize,
  createThemedStyles,
  IconTile,
  ListRow,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  Sheet,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../../attachments/UserAvatar';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { setReaction } from '../engine/pending-changes';
import { findSender, type ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';

/** Each reacting user's emoji, by user id. */
type Reactions = Record<string, string>;

interface ReactionPillsProps {
  reactions: Reactions;
  isOutgoing: boolean;
  onPress: () => void;
}

interface ReactionPickerProps {
  message: LocalMessage;
  onClose: () => void;
}

interface ReactionsSheetProps {
  conversation: ConversationDetails;
  /** The sheet is open while it has reactions. */
  message: LocalMessage | undefined;
  canWrite: boolean;
  onClose: () => void;
}

export const REACTION_PICKER_HEIGHT = 52;
const AVATAR_SIZE = 40;
const PILLS_HIT_SLOP = 10;
/** Variation selector 16 prefers the colour glyph when a text font has the character too. */
const COLOR_PRESENTATION = '\uFE0F';

/** The most frequent first. */
function countEmojis(reactions: Reactions): [emoji: string, count: number][] {
  const counts = new Map<string, number>();
  for (const emoji of Object.values(reactions).sort())
    counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return [...counts].sort(([, left], [, right]) => right - left);
}

/** A null `emoji` removes the user's reaction. */
function useSelectReaction(
  message: LocalMessage | undefined,
  onClose: () => void,
): (emoji: string | null) => void {
  const engine = useChatEngine();
  const showError = useShowError();
  return emoji => {
    onClose();
    engine.services.capabilities.playHaptic('selection');
    if (message) setReaction(engine, message, emoji).catch(showError);
  };
}

/** Overlaps the bottom of the bubble before it. */
export function ReactionPills({
  reactions,
  isOutgoing,
  onPress,
}: ReactionPillsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const ownEmoji = reactions[useChatEngine().userId];
  const counts = countEmojis(reactions);
  if (counts.length === 0) return null;
  return (
    <Touchable
      aria-label={t('chat.reactions.summary', {
        counts: counts.map(entry => entry.join(' ')).join(', '),
      })}
      hitSlop={PILLS_HIT_SLOP}
      onPress={onPress}
      style={[styles.pills, isOutgoing && styles.outgoingPills]}
    >
      {counts.map(([emoji, count]) => (
        <Row key={emoji} style={[styles.pill, emoji === ownEmoji && styles.selected]}>
          <Text
            variant="caption"
            weight="semibold"
            color={emoji === ownEmoji ? 'accent' : 'text'}
            isTabular
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {`${emoji}${COLOR_PRESENTATION} ${count}`}
          </Text>
        </Row>
      ))}
    </Touchable>
  );
}

export function ReactionPicker({ message, onClose }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useChatEngine();
  const selectReaction = useSelectReaction(message, onClose);
  const selectedEmoji = message.reactions?.[userId];
  return (
    <Row style={styles.picker}>
      {REACTION_EMOJIS.map(emoji => (
        <Touchable
          key={emoji}
          aria-label={t(
            emoji === selectedEmoji ? 'chat.reactions.removeEmoji' : 'chat.reactions.add',
            { emoji },
          )}
          onPress={() => selectReaction(emoji === selectedEmoji ? null : emoji)}
          style={[styles.option, emoji === selectedEmoji && styles.selectedOption]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji + COLOR_PRESENTATION}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** Lists who reacted, the user first. */
export function ReactionsSheet({
  conversation,
  message,
  canWrite,
  onClose,
}: ReactionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useChatEngine();
  const selectReaction = useSelectReaction(message, onClose);
  const entries = Object.entries(message?.reactions ?? {}).sort(
    ([left], [right]) => Number(right === userId) - Number(left === userId),
  );
  const title = t('chat.reactions.title');
  return (
    <Sheet isOpen={entries.length > 0} onClose={onClose} label={title}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Column>
        {entries.map(([id, emoji]) => {
          const profile = findSender(conversation, id);
          const name = profile?.displayName ?? t('chat.reactions.formerMember');
          const onPress = id === userId && canWrite ? (): void => selectReaction(null) : undefined;
          return (
            <ListRow
              key={id}
              leading={
                profile ? (
                  <UserAvatar profile={profile} size={AVATAR_SIZE} />
                ) : (
                  <IconTile icon={User} tone="muted" shape="circle" size={AVATAR_SIZE} />
                )
              }
              title={id === userId ? t('common.you') : name}
              subtitle={onPress && t('chat.reactions.remove')}
              trailing={
                <Text allowFontScaling={false} style={styles.emoji}>
                  {emoji + COLOR_PRESENTATION}
                </Text>
              }
              onPress={onPress}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    gap: 2,
    marginTop: -7,
    marginHorizontal: spacing.sm,
  },
  outgoingPills: { alignSelf: 'flex-end' },
  pill: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accentSubtle },
  picker: {
    height: REACTION_PICKER_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    width: controlSize.touchTarget,
    height: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedOption: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
  emoji: { fontSize: 24, lineHeight: 32 },
}));
