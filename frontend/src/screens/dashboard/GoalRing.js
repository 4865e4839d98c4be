import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, PressableOpacity, ProgressRing } from '../../components';
import { useBusiness } from '../../hooks/useBusiness';

const MAX_PERCENT = 999;
// The ring has a fixed size. At a larger scale its text would overlap the stroke.
const TEXT_PROPS = {
  color: 'onPrimary',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.1,
};

/** The percentage of a GoalProgress, or a link to the business form when the goal is 0. */
export default function GoalRing({ progress: { percent, ratio } }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const business = useBusiness();

  if (percent === null) {
    return (
      <PressableOpacity onPress={() => navigation.navigate('BusinessForm', { id: business.id })}>
        <ProgressRing progress={0}>
          <Icon name="flag-outline" size={22} color="onPrimary" style={styles.icon} />
          <AppText variant="captionStrong" {...TEXT_PROPS}>
            {t('goal.set')}
          </AppText>
        </ProgressRing>
      </PressableOpacity>
    );
  }
  return (
    <ProgressRing progress={ratio}>
      <View accessible>
        <AppText variant="figure" {...TEXT_PROPS}>
          {percent > MAX_PERCENT
            ? t('goal.overPercent', { percent: MAX_PERCENT })
            : t('goal.percent', { percent })}
        </AppText>
        <AppText variant="caption" {...TEXT_PROPS}>
          {t('goal.percentCaption')}
        </AppText>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center', marginBottom: 2 },
});
