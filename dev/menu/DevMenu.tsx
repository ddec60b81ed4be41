import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { OverlayPanel } from '../../src/ui/pickers/OverlayPanel';
import { Section } from '../../src/ui/primitives';
import { radii, spacing, themes } from '../../src/ui/theme';
import type { DevPhone } from '../devPhone';
import { BillingPanel } from './billing/BillingPanel';
import { ConditionsPanel } from './ConditionsPanel';
import { LoginPanel } from './LoginPanel';
import { RemindersPanel } from './reminders/RemindersPanel';

/** A handle on the right edge of the screen, which opens the menu. */
export function DevMenu({ phone }: { phone: DevPhone }): ReactElement | null {
  const { isMenuHidden, isOffline } = useStore(phone.settings);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  if (isMenuHidden) return null;
  if (!isOpen) {
    const { warning, textSubtle } = themes.dark.colors;
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Wrench size={12} color={isOffline ? warning : textSubtle} />
      </Pressable>
    );
  }
  return (
    <OverlayPanel client={phone.client} title="Dev menu" onDone={closeMenu}>
      <ScrollView contentContainerStyle={styles.content}>
        <LoginPanel phone={phone} onSignedIn={closeMenu} />
        <ConditionsPanel phone={phone} />
        <RemindersPanel phone={phone} />
        <Section title="Purchases">
          <BillingPanel billing={phone.billing} />
        </Section>
      </ScrollView>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: themes.dark.colors.outline,
  },
  content: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.sm },
});
