import { useFonts } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import heavyFont from '../../../assets/fonts/Inter-ExtraBold.ttf';
import semiboldFont from '../../../assets/fonts/Inter-SemiBold.ttf';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { fonts, radius, space } from '../../theme';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { Button } from '../Button';
import { ShareIcon } from '../icons/ShareIcon';
import { Column } from '../Layout';
import { useBottomInset } from '../useScrollProps';
import { renderStory } from './renderStory';
import { describeStory, STORY_HEIGHT, STORY_WIDTH, type Story } from './story';

const STORY_FONTS = { [fonts.heavy]: [heavyFont], [fonts.semibold]: [semiboldFont] };

interface Props {
  story: Story;
}

/** Shows the exact image that its button shares. */
export function StoryPreview({ story }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { accent } = usePreferences().preferences;
  const bottomInset = useBottomInset();
  const fontProvider = useFonts(STORY_FONTS);

  // Drawing takes a few hundred milliseconds, so it repeats only when the content differs.
  const storyJson = JSON.stringify(story);
  const base64Png = useMemo(
    () => fontProvider && renderStory(JSON.parse(storyJson) as Story, accent, fontProvider),
    [storyJson, accent, fontProvider],
  );
  const shareImage = useAsyncAction((content: string) =>
    sharing.shareFile({
      name: 'traction-story.png',
      mimeType: 'image/png',
      content,
      encoding: 'base64',
    }),
  );

  return (
    <Column $fill $gap={space.x4} style={{ paddingBottom: space.x3 + bottomInset }}>
      <Frame>
        {base64Png !== null && (
          <Picture
            alt={describeStory(story)}
            aria-label={describeStory(story)}
            resizeMode="contain"
            source={{ uri: `data:image/png;base64,${base64Png}` }}
          />
        )}
      </Frame>
      <Button
        label={t('common.share')}
        icon={ShareIcon}
        isLoading={base64Png === null || shareImage.isRunning}
        onPress={() => base64Png && shareImage.run(base64Png)}
      />
    </Column>
  );
}

const Frame = styled.View`
  flex: 1;
  align-self: center;
  max-width: 100%;
  aspect-ratio: ${STORY_WIDTH / STORY_HEIGHT};
  overflow: hidden;
  border-radius: ${radius.card}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.mediaBackground};
`;

const Picture = styled.Image`
  flex: 1;
`;
