import { useFonts } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import heavyFont from '../../../assets/fonts/Inter-ExtraBold.ttf';
import semiboldFont from '../../../assets/fonts/Inter-SemiBold.ttf';
import { useUser } from '../../context/AuthContext';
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
  const { isPro } = useUser();
  const bottomInset = useBottomInset();
  const [scale, setScale] = useState(0);
  const fontProvider = useFonts(STORY_FONTS);

  // Drawing takes a few hundred milliseconds, so it repeats only when the content differs.
  const storyJson = JSON.stringify(story);
  const base64Png = useMemo(
    () =>
      fontProvider && renderStory(JSON.parse(storyJson) as Story, { accent, isPro }, fontProvider),
    [storyJson, accent, isPro, fontProvider],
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
      <Column
        $fill
        $align="center"
        $justify="center"
        onLayout={({ nativeEvent: { layout } }) =>
          setScale(Math.min(layout.width / STORY_WIDTH, layout.height / STORY_HEIGHT))
        }
      >
        {base64Png !== null && (
          <Picture
            alt={describeStory(story)}
            aria-label={describeStory(story)}
            style={{ width: STORY_WIDTH * scale, height: STORY_HEIGHT * scale }}
            source={{ uri: `data:image/png;base64,${base64Png}` }}
          />
        )}
      </Column>
      <Button
        label={t('common.share')}
        icon={ShareIcon}
        isLoading={base64Png === null || shareImage.isRunning}
        onPress={() => base64Png && shareImage.run(base64Png)}
      />
    </Column>
  );
}

const Picture = styled.Image`
  position: absolute;
  border-radius: ${radius.card}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
`;
