import type { WorkoutSet } from '@traction/core/api/sessions';
import type { ReactElement } from 'react';
import { space } from '../../theme';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { useSetFormatter } from '../workout/useSetFormatter';

interface Props {
  sets: WorkoutSet[];
}

/** Sets as a wrapping row of tags. */
export function SetTags({ sets }: Props): ReactElement {
  const formatSet = useSetFormatter();
  return (
    <Row $gap={space.x1} $wrap>
      {sets.map((set, index) => (
        <Tag key={index} label={formatSet(set)} />
      ))}
    </Row>
  );
}
