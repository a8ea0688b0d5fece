import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { makeStyles, useTheme } from '../../theme';
import IconButton from '../IconButton';
import { Column, Row } from '../Layout';
import Text from '../Text';
import { SheetPanBlocker, SheetScrollView } from './SheetGestures';

export { SheetList } from './SheetGestures';

const BACKDROP_PROPS = { 'aria-hidden': true, focusable: false, tabIndex: -1 };
const TEST_IDS = { modal: 'sheet' };

const OpenSheet = ({
  sheet,
  title,
  footer,
  isScrollable = true,
  isDraggable = true,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    sheet.ref.current.show();
  }, [sheet.ref]);

  const body = isScrollable ? (
    <SheetScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={styles.content}
    >
      {children}
    </SheetScrollView>
  ) : (
    <Column style={[styles.body, styles.content]}>{children}</Column>
  );

  return (
    <ActionSheet
      ref={sheet.ref}
      testIDs={TEST_IDS}
      onClose={sheet.handleClosed}
      animated={!isMotionReduced}
      gestureEnabled={isDraggable}
      headerAlwaysVisible
      disableElevation
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={0.55}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <Column
        collapsable={false}
        onAccessibilityEscape={sheet.close}
        style={styles.body}
      >
        <Row style={styles.header}>
          <Text
            role="heading"
            variant="sheetTitle"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={sheet.close}
          />
        </Row>
        {isDraggable ? (
          body
        ) : (
          <SheetPanBlocker style={styles.body}>{body}</SheetPanBlocker>
        )}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Column>
    </ActionSheet>
  );
};

/**
 * A bottom sheet, controlled by `sheet` from useSheet. Its children mount when it opens.
 * Pass `isScrollable={false}` with a SheetList, and `isDraggable={false}` with gestures inside.
 */
const Sheet = props => props.sheet.isOpen && <OpenSheet {...props} />;

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  indicator: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    backgroundColor: colors.border,
  },
  header: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, minWidth: 0, marginVertical: spacing.sm },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));

export default Sheet;
