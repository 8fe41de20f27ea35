import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../theme/metrics';
import { darkTheme } from '../../../theme/theme';
import { type ScreenProps } from '../../../types/navigation';
import { WelcomeMap } from '../components/WelcomeMap';
import { resetSignup } from '../signupStore';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // An invite that the user dismissed must not be redeemed by a later sign-in.
  useFocusEffect(resetSignup);
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
        <WelcomeMap />
        <View style={[styles.introduction, { paddingBottom: insets.bottom + 8 }]}>
          <View style={styles.brand}>
            <Logo height={26} />
            <AppText variant="cardTitle">{t('common:appName')}</AppText>
          </View>
          <AppText role="heading" variant="hero" maxFontSizeMultiplier={1.3}>
            {t('welcome.title')}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {t('welcome.message')}
          </AppText>
          <Button label={t('haveInvite')} onPress={() => navigation.navigate('EnterInvite')} />
          <Button
            variant="neutral"
            label={t('joinWaitlist')}
            onPress={() => navigation.navigate('Waitlist')}
          />
          <Touchable
            aria-label={t('welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
            style={styles.signIn}
          >
            <AppText variant="secondary" color="textSecondary" isCentered>
              {t('welcome.memberPrompt')}{' '}
              <AppText variant="secondary" weight="bold" color="link">
                {t('welcome.signIn')}
              </AppText>
            </AppText>
          </Touchable>
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: darkTheme.colors.background },
  content: { flexGrow: 1 },
  introduction: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { marginBottom: 12 },
  signIn: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -6 },
});
