import { memo, useState } from 'react';
import { ScrollView } from 'react-native';

import { NotificationBanner, useNotificationProblem } from '../../components/NotificationBanner';
import { useScrollProps } from '../../components/useScrollProps';
import { useStyles } from '../../theme/ThemeContext';
import { getCurrentExercise, getLoggedSetCount } from '../../training/session/progress';
import { AllDoneCard } from './AllDoneCard';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ExerciseCard } from './ExerciseCard';
import { LastSetCard } from './LastSetCard';
import { UpNextCard } from './UpNextCard';
import { useEditorScroll } from './useEditorScroll';

export const SessionBody = memo(function SessionBody({ session, isComplete }) {
  const styles = useStyles(createStyles);
  const pageProps = useScrollProps();
  const [isBannerDismissed, setIsBannerDismissed] = useState(false);
  const current = getCurrentExercise(session);
  const setCount = getLoggedSetCount(session);
  const isBannerVisible = useNotificationProblem() !== null && setCount > 0 && !isBannerDismissed;
  const { contentRef, editorProps, scrollProps } = useEditorScroll(current.id, isBannerVisible);
  const layoutKey = [current.id, current.status, current.isJumpAnswered, setCount].join();

  return (
    <ScrollView {...pageProps} {...scrollProps}>
      <DoubleTapGuard ref={contentRef} layoutKey={layoutKey} style={styles.content}>
        {isBannerVisible && (
          <NotificationBanner purpose="rest" onDismiss={() => setIsBannerDismissed(true)} />
        )}
        <LastSetCard session={session} current={current} />
        <ExerciseCard
          key={current.id}
          session={session}
          sessionExercise={current}
          editorProps={editorProps}
        />
        <UpNextCard session={session} current={current} />
        {isComplete && <AllDoneCard setCount={setCount} />}
      </DoubleTapGuard>
    </ScrollView>
  );
});

function createStyles({ spacing }) {
  return { content: { gap: spacing.md } };
}
