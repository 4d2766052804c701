import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ProfileStory } from '../../components/stories/ProfileStory';
import { RecapStory } from '../../components/stories/RecapStory';
import { RecordStory } from '../../components/stories/RecordStory';
import { SessionStory } from '../../components/stories/SessionStory';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

/** Previews a story image before it is shared. */
export function StoryScreen({ route: { params } }: ScreenProps<'Story'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('stories.title')}>
      <Body $fill>
        {params.kind === 'record' && <RecordStory recordId={params.recordId} />}
        {params.kind === 'session' && <SessionStory sessionId={params.sessionId} />}
        {params.kind === 'recap' && <RecapStory month={params.month} />}
        {params.kind === 'profile' && <ProfileStory />}
      </Body>
    </Screen>
  );
}

const Body = styled(Column)`
  padding: 0 ${space.x4}px;
`;
