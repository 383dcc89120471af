import { View } from 'react-native';

import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Skeleton } from '../ui/Skeleton';

export function ForecastSkeleton() {
  return (
    <>
      <View style={layout.tightRow}>
        {[0, 1, 2].map((dayIndex) => (
          <Card key={dayIndex} style={layout.fill}>
            <Skeleton height={44} />
          </Card>
        ))}
      </View>
      <Card>
        <Skeleton height={128} />
      </Card>
      <Card style={layout.stack}>
        {[0, 1, 2, 3, 4, 5].map((rowIndex) => (
          <Skeleton key={rowIndex} height={36} />
        ))}
      </Card>
    </>
  );
}
