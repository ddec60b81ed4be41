import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_FIXED_FONT_SCALE, sizes, spacing, type Spacing } from '../theme';
import { BodyScrollContext } from './bodyScroll';
import { BodyScrollView } from './BodyScrollView';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

interface LayoutProps {
  /** Stays under the body and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself; it then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  /** The space between children. */
  gap?: Spacing;
  children: ReactNode;
}

function Layout(props: LayoutProps & { header?: ReactNode; bottomInset: number }): ReactElement {
  const { header, footer, scroll = true, scrollRef, gap = 'xl', bottomInset, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bodyInset = footer ? 0 : bottomInset;
  return (
    // Android is edge to edge, so its window does not resize for the keyboard either. The keyboard covers the inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={{ height: insets.top }} />
      {header}
      <View style={styles.body}>
        {scroll ? (
          <BodyScrollView
            ref={scrollRef}
            contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom: bodyInset + spacing.xxl }]}
          >
            {children}
          </BodyScrollView>
        ) : (
          children
        )}
        <ToastOutlet bottomInset={bodyInset} />
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <Stack gap="sm" style={styles.footerContent}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends LayoutProps {
  /** Without a title the screen has no header. */
  title?: string;
  /** Under the title, such as the name of the pet that the screen is about. */
  subtitle?: string;
  /** One `IconButton`. */
  headerRight?: ReactNode;
  /** Replaces going back. */
  onBack?: () => void;
}

/** A pushed screen: a back chevron and a centered title above the body. */
export function Screen({ title, subtitle, headerRight, onBack, ...props }: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const header = title !== undefined && (
    <View style={[styles.headerFrame, isScrolled && styles.scrolledHeaderFrame]}>
      <Row gap="xs" style={styles.header}>
        <IconButton icon={ChevronLeft} aria-label="Back" onPress={onBack ?? navigation.goBack} />
        <Stack flex gap="none">
          <Text variant="subheading" role="heading" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <View style={styles.headerSide}>{headerRight}</View>
      </Row>
    </View>
  );
  return (
    <BodyScrollContext value={setIsScrolled}>
      <Layout {...props} header={header} bottomInset={insets.bottom} />
    </BodyScrollContext>
  );
}

interface TabScreenProps extends Omit<LayoutProps, 'scroll'> {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
}

/** A tab's root: a large title and a subtitle that scroll with the body. The tab bar takes the bottom inset. */
export function TabScreen({ title, subtitle, headerRight, children, ...props }: TabScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Layout {...props} bottomInset={0}>
      <Row style={styles.tabHeader}>
        <Stack flex gap="none">
          <Text variant="title" role="heading">
            {title}
          </Text>
          {!!subtitle && <Text color="textSubtle">{subtitle}</Text>}
        </Stack>
        {headerRight}
      </Row>
      {children}
    </Layout>
  );
}

const column = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } as const;

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { ...column, flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  headerFrame: { borderBottomWidth: sizes.outline, borderBottomColor: colors.background },
  scrolledHeaderFrame: { borderBottomColor: colors.outline },
  header: { ...column, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  headerSide: { minWidth: sizes.touchTarget },
  tabHeader: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md, borderTopWidth: sizes.outline, borderTopColor: colors.outline },
  footerContent: { ...column, paddingHorizontal: spacing.gutter },
}));
