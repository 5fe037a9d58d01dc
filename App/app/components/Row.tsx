import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import type { IconColor, IconName, Tone } from '@app/theme';

import AppText from './AppText';
import Badge, { type BadgeProps } from './Badge';
import Chevron from './Chevron';
import Icon from './Icon';
import IconSquare from './IconSquare';
import RowFrame from './RowFrame';
import Spinner from './Spinner';
import Thumbnail from './Thumbnail';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Grey text at the end of the row. */
  detail?: string;
  /** Colours the detail, or the subtitle when there is no detail. */
  tone?: Tone;
  /** Sets one of the texts in the monospaced face. */
  mono?: 'title' | 'subtitle' | 'detail';
  /** Cuts the title and subtitle short; by default they wrap in full. */
  lines?: number;
  /** For a total. */
  bold?: boolean;
  badge?: BadgeProps;
  icon?: IconName;
  iconColor?: IconColor;
  /** A picture's URI. Null keeps its room, and shows the icon there. */
  thumbnail?: string | null;
  leading?: ReactNode;
  /** A control of its own, such as a small Button. */
  trailing?: ReactNode;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
  /** Tinted text and no chevron: the row acts rather than leads somewhere. */
  button?: boolean;
  destructive?: boolean;
  /** Makes the row one of a choice, with a checkmark when true. */
  checked?: boolean;
  /** With `checked`: several rows can be chosen at once. */
  multiple?: boolean;
  chevron?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
}

// Screen widths, divided by the text's scale, below which these move under the title rather than squeeze it.
const BADGE_BESIDE_FROM = 360;
const DETAIL_BESIDE_FROM = 280;

function leadingOf({
  leading,
  thumbnail,
  icon,
  iconColor,
  button,
  destructive,
}: RowProps): ReactNode {
  if (leading) return leading;
  if (thumbnail || (thumbnail === null && !icon))
    return <Thumbnail uri={thumbnail} placeholderIcon={icon} />;
  if (!icon) return null;
  if ((button || destructive) && !iconColor) {
    return (
      <View style={styles.bareIcon}>
        <Icon name={icon} size={24} tone={destructive ? 'danger' : 'accent'} />
      </View>
    );
  }
  return (
    <IconSquare
      icon={icon}
      iconColor={iconColor}
      size={thumbnail === null ? 44 : undefined}
    />
  );
}

export default function Row(props: RowProps): ReactElement {
  const {
    title,
    subtitle,
    detail,
    tone = 'neutral',
    mono,
    lines,
    badge,
    checked,
    busy,
    onPress,
  } = props;
  const isChoice = checked !== undefined;
  const choiceRole = props.multiple ? 'checkbox' : 'radio';
  const buttonTone = props.button ? 'accent' : undefined;
  const titleTone = props.destructive ? 'danger' : buttonTone;
  const chevron =
    props.chevron ?? (!!onPress && !titleTone && !isChoice && !props.trailing);
  const weight = props.bold ? '600' : undefined;

  const { width, fontScale } = useWindowDimensions();
  const isDetailBeside = width / fontScale >= DETAIL_BESIDE_FROM;
  const isBadgeBeside = width / fontScale >= BADGE_BESIDE_FROM;
  const detailText = !!detail && (
    <AppText
      tone={props.bold ? undefined : tone}
      weight={weight}
      mono={mono === 'detail'}
      style={isDetailBeside && styles.detail}
    >
      {detail}
    </AppText>
  );
  const badgeView = badge && (
    <View>
      <Badge {...badge} />
    </View>
  );

  return (
    <RowFrame
      role={isChoice ? choiceRole : 'button'}
      aria-label={
        props.accessibilityLabel ??
        [title, subtitle, detail, badge?.label].filter(Boolean).join(', ')
      }
      aria-checked={checked}
      disabled={props.disabled || busy}
      onPress={onPress}
      onLongPress={props.onLongPress}
      leading={leadingOf(props)}
      trailing={props.trailing}
    >
      <View style={styles.words}>
        <AppText
          weight={weight}
          tone={titleTone}
          mono={mono === 'title'}
          numberOfLines={lines}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="subhead"
            tone={detail ? 'neutral' : tone}
            mono={mono === 'subtitle'}
            numberOfLines={lines}
          >
            {subtitle}
          </AppText>
        )}
        {!isDetailBeside && detailText}
        {!isBadgeBeside && badgeView}
        {props.children}
      </View>
      {((isDetailBeside && detailText) || (isBadgeBeside && badgeView)) && (
        <View style={styles.end}>
          {detailText}
          {isBadgeBeside && badgeView}
        </View>
      )}
      {busy && <Spinner label="Working" />}
      {props.multiple ? (
        <Icon
          name={checked ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={checked ? 'accent' : 'neutral'}
        />
      ) : (
        checked && <Icon name="check" tone="accent" />
      )}
      {chevron && <Chevron />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  bareIcon: { width: 30, alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  end: { maxWidth: '50%', alignItems: 'flex-end', gap: 3 },
  detail: { maxWidth: '100%', textAlign: 'right' },
});
