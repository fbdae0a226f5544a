import type { ReactElement } from 'react';
import { View } from 'react-native';

const STRIPE_COUNT = 8;

export function PitchMarkings(): ReactElement {
  return (
    <>
      <View className="absolute inset-0">
        {Array.from({ length: STRIPE_COUNT }, (_, stripeIndex) => (
          <View
            key={stripeIndex}
            className={`flex-1 ${stripeIndex % 2 === 0 ? 'bg-pitch' : 'bg-pitchStripe'}`}
          />
        ))}
      </View>
      <View className="absolute inset-2 items-center justify-center rounded-lg border-[1.5px] border-pitchLine">
        <View className="absolute top-0 h-[12%] w-[44%] border-[1.5px] border-t-0 border-pitchLine" />
        <View className="h-[1.5px] self-stretch bg-pitchLine" />
        <View className="absolute h-[72px] w-[72px] rounded-pill border-[1.5px] border-pitchLine" />
        <View className="absolute bottom-0 h-[12%] w-[44%] border-[1.5px] border-b-0 border-pitchLine" />
      </View>
    </>
  );
}
