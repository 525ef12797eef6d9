import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { BarButton } from './BarButton';
import { GUTTER, SIDE_SHEET_WIDTH } from './theme';
import { useFocusReturn } from './useFocusReturn';
import { useIsWide } from './useIsWide';
import { useSheetFocus } from './useSheetFocus';

interface Props {
  title: string;
  subtitle?: string;
  icon?: ReactNode;
  /** Beside the close button. */
  action?: ReactNode;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card at the foot of its parent that leaves the view above it live. Mount it to open it. */
export function Sheet({
  title,
  subtitle,
  icon,
  action,
  onClose,
  style,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const titleRef = useRef<View>(null);
  useFocusReturn();
  useSheetFocus(titleRef, onClose);
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        isWide ? styles.side : styles.bottom,
        { backgroundColor: colors.elevation.level3, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {icon}
          <View ref={titleRef} accessible tabIndex={-1} style={styles.titles}>
            <Text variant="titleLarge" role="heading">
              {title}
            </Text>
            {subtitle && (
              <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {subtitle}
              </Text>
            )}
          </View>
          {action}
          <BarButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', maxHeight: '94%', borderWidth: 1, overflow: 'hidden' },
  bottom: { left: -1, right: -1, bottom: -1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  side: { left: GUTTER, bottom: GUTTER, width: SIDE_SHEET_WIDTH, borderRadius: 24 },
  content: { padding: 16, gap: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  titles: { flex: 1 },
});
