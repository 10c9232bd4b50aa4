import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { useColors } from '@/ui';
import { markPaths } from '@/ui/logo-mark';

const paint = {
  elderSkin: '#B9805A',
  daughterSkin: '#C99068',
  greyHair: '#B9C0C0',
  blackHair: '#33292A',
  kurta: '#0B6470',
  sleeve: '#13808D',
  kameez: '#C8643C',
  features: '#3A2A22',
};

const SMALLEST_HEIGHT = 80;

/** A father and his daughter. It takes only spare height, and gives way to the keyboard. */
export function WelcomePicture() {
  const colors = useColors();
  const [height, setHeight] = useState(0);

  return (
    <View
      aria-hidden
      className="max-h-72 grow"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= SMALLEST_HEIGHT && (
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox="0 0 350 260">
            <Defs>
              <ClipPath id="welcome-disc">
                <Circle cx={175} cy={130} r={120} />
              </ClipPath>
            </Defs>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path
                d="M3 150h14l7-18 10 36 7-18h20M290 150h19l7-18 10 36 7-18h14"
                stroke={colors.accent}
                strokeWidth={3.5}
              />
              <Circle cx={175} cy={130} r={120} fill={colors.accentWash} />
              <G clipPath="url(#welcome-disc)">
                <Path d="M236 112c8 18 10 34 8 52" stroke={paint.blackHair} strokeWidth={16} />
                <Path d="M215 186v90" stroke={paint.kameez} strokeWidth={78} />
                <Path d="M204 164l-52-12" stroke={paint.kameez} strokeWidth={22} />
                <Path d="M215 132l2 20" stroke={paint.daughterSkin} strokeWidth={17} />
                <Path d="M238 160c-6 30-22 52-46 68" stroke={colors.marigold} strokeWidth={15} />
                <Circle cx={214} cy={109} r={29} fill={paint.blackHair} />
                <Path
                  d="M188 116c10-4 17-11 20-20 6 8 16 12 28 13a24.4 24.4 0 1 1-48 7Z"
                  fill={paint.daughterSkin}
                />
                <Path
                  d="M199 119q3 2 7-1M218 116q4 2 7-1M208 128q7 4 13-2"
                  stroke={paint.features}
                  strokeWidth={2}
                />
                <Circle cx={210} cy={108} r={1.8} fill={colors.emergency} />

                <Path d="M140 180v90" stroke={paint.kurta} strokeWidth={84} />
                <Path d="M142 122v21" stroke={paint.elderSkin} strokeWidth={20} />
                <Circle cx={142} cy={97} r={29} fill={paint.greyHair} />
                <Path
                  d="M116 102c6-4 9-10 10-17 10 3 22 3 32 0 1 7 4 13 10 17a26 28 0 0 1-52 0Z"
                  fill={paint.elderSkin}
                />
                <Circle cx={132} cy={103} r={7} stroke={paint.features} strokeWidth={2} />
                <Circle cx={152} cy={103} r={7} stroke={paint.features} strokeWidth={2} />
                <Path
                  d="M139 102h6M132 103v1M152 103v1M137 121q5 3 10 0"
                  stroke={paint.features}
                  strokeWidth={2}
                />
                <Path d="M134 117q8-5 16 0" stroke={colors.white} strokeWidth={4} />

                <Path
                  d="M105 155l7 8M109 150l9 11M114 146l8 11M119 143l6 8"
                  stroke={paint.daughterSkin}
                  strokeWidth={6}
                />
                <Path d="M109 183v32l25-12" stroke={paint.sleeve} strokeWidth={22} />
                <Path d="M143 198l17-9" stroke={paint.elderSkin} strokeWidth={18} />
              </G>
              <Path
                d={markPaths.heart}
                fill={colors.marigold}
                transform="translate(143 17) scale(.8)"
              />
            </G>
          </Svg>
        </View>
      )}
    </View>
  );
}
