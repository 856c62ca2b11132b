import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../styles';

const DAY = {
  sun: '#FFD66B',
  skyline: '#CFDEFF',
  walls: ['#9CBEFF', '#F2A58E', '#2962FF', '#FFD9A0', '#6EA1FF'],
  roof: '#1B2F66',
  pane: '#F4F8FF',
  tree: '#4DB58A',
};
const NIGHT: typeof DAY = {
  sun: '#E8EEFF',
  skyline: '#293F6C',
  walls: ['#3F5FA3', '#96605C', '#2962FF', '#9A8566', '#35569E'],
  roof: '#0F1A38',
  pane: '#1A2850',
  tree: '#2F7D62',
};
const LAMPLIGHT = '#FFD66B';
const GROUND = 240;
const HOUSE_WIDTH = 72;
const HOUSES = [
  { top: 142, litPane: 1 },
  { top: 126, litPane: 2 },
  { top: 108, litPane: 0 },
  { top: 134, litPane: 1 },
  { top: 148, litPane: 2 },
];

/** A terrace with a pin over one house: by day in the light theme, by night in the dark. */
export function StreetScene({ height }: { height: number }): ReactNode {
  const { dark, colors } = useAppTheme();
  const paint = dark ? NIGHT : DAY;
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 390 240"
        preserveAspectRatio="xMidYMax meet"
      >
        <Circle cx={322} cy={46} r={20} fill={paint.sun} />
        {dark && (
          <Circle cx={331} cy={40} r={18} fill={colors.primaryContainer} />
        )}
        <Path
          fill={paint.skyline}
          d="M-200 240V150h90v-30h60v24H0V104h26V84h30v34h20V92l12-34 12 34v28h150V88h34v18h26V92h30v26h22V98h28v46h50v-26h60v34h90v88z"
        />
        {HOUSES.map(({ top, litPane }, index) => (
          <G
            key={index}
            transform={`translate(${15 + index * HOUSE_WIDTH} ${top})`}
          >
            <Rect x={50} y={-26} width={9} height={20} fill={paint.roof} />
            <Rect
              width={HOUSE_WIDTH}
              height={GROUND - top}
              fill={paint.walls[index]}
            />
            <Path d="M-3 1L36-28 75 1z" fill={paint.roof} />
            {[
              { x: 12, y: 14 },
              { x: 43, y: 14 },
              { x: 43, y: GROUND - top - 40 },
            ].map((corner, pane) => (
              <Rect
                key={pane}
                {...corner}
                width={17}
                height={23}
                rx={3}
                fill={
                  pane === litPane && (dark || index === 2)
                    ? LAMPLIGHT
                    : paint.pane
                }
              />
            ))}
            <Path
              d={`M11 ${GROUND - top}v-31a10 10 0 0 1 20 0v31z`}
              fill={paint.roof}
            />
            <Circle cx={26} cy={GROUND - top - 18} r={1.5} fill={LAMPLIGHT} />
          </G>
        ))}
        <Path
          d="M-18 240a26 26 0 1 1 40 0zM368 240a28 28 0 1 1 42 0z"
          fill={paint.tree}
        />
        <Path
          d="M195 74c-13-13-23-23-23-36a23 23 0 0 1 46 0c0 13-10 23-23 36z"
          fill={colors.accentFill}
        />
        <Path
          d="M195 49c-8-5.5-11-9.5-11-13.5a6 6 0 0 1 11-3.3 6 6 0 0 1 11 3.3c0 4-3 8-11 13.5z"
          fill={colors.onAccent}
        />
      </Svg>
    </View>
  );
}
