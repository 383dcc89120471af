import { DIAL_SIZE } from './VerdictDial';
import { RADIUS } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Skeleton } from '../ui/Skeleton';

export function NowSkeleton() {
  return (
    <>
      <Card style={[layout.center, layout.stack]}>
        <Skeleton height={DIAL_SIZE} width={DIAL_SIZE} radius={RADIUS.full} />
        <Skeleton height={18} width="70%" />
        <Skeleton height={48} />
      </Card>
      <Card style={layout.stack}>
        <Skeleton height={52} />
        <Skeleton height={52} />
      </Card>
    </>
  );
}
