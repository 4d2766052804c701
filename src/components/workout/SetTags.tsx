import type { WorkoutSet } from '@traction/core/api/sessions';
import type { ReactElement } from 'react';
import { space } from '../../theme';
import { TrophyIcon } from '../icons/TrophyIcon';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { useSetFormatter } from './useSetFormatter';

interface Props {
  sets: (WorkoutSet & { isBest?: boolean })[];
}

/** Sets as a wrapping row of tags, with personal bests in gold. */
export function SetTags({ sets }: Props): ReactElement {
  const formatSet = useSetFormatter();
  return (
    <Row $gap={space.x1} $wrap>
      {sets.map((set, index) => (
        <Tag
          key={index}
          label={formatSet(set)}
          color={set.isBest ? 'record' : undefined}
          icon={set.isBest ? TrophyIcon : undefined}
        />
      ))}
    </Row>
  );
}
