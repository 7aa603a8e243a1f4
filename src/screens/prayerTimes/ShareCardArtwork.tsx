import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { darkTheme, lightTheme } from '../../theme/colors';

export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;
const GROUND_Y = 252;

/** The card looks the same whichever theme its sender uses. */
export const CARD_COLORS = {
  sky: lightTheme.colors.brand,
  skyline: darkTheme.colors.brand,
  light: darkTheme.colors.accent,
  ground: lightTheme.colors.cardBackground,
};

const STARS = [
  [18, 30, 1.2],
  [78, 22, 1],
  [112, 48, 1.4],
  [140, 18, 0.9],
  [232, 24, 1.3],
  [256, 52, 0.9],
  [284, 20, 1.1],
  [343, 40, 1.3],
  [14, 132, 1],
  [346, 146, 1],
  [86, 178, 1.1],
  [272, 174, 1.2],
] as const;

// The mahya: lamps on a cable that sags between the minarets' upper balconies.
const MAHYA_CABLE = 'M44 88 Q180 122 316 88';
const MAHYA_LAMPS = Array.from({ length: 17 }, (_, index) => {
  const fraction = (index + 1) / 18;
  return { cx: 44 + 272 * fraction, cy: 88 + 68 * fraction * (1 - fraction) };
});

// Each shape is centred on x = 0.
const MINARET =
  'M0 30 L5.5 70 H4.5 V88 H9 V92 L5 98 V130 H10 V134 L5.5 140 V172 H10.5 V176 L6 182 V222 ' +
  'L9 230 V253 H-9 V230 L-6 222 V182 L-10.5 176 V172 H-5.5 V140 L-10 134 V130 H-5 V98 ' +
  'L-9 92 V88 H-4.5 V70 H-5.5 Z';
const MOSQUE_HALF =
  'M-0.5 178 H1.4 C20 179 34 190 36 207 H39 V216 H42 V208 L46 201 L50 208 V216 ' +
  'C62 215 73 222 75 233 H82 V237 A12 11 0 0 1 106 237 V241 H110 A9 8 0 0 1 128 241 V253 H-0.5 Z';
const FINIAL =
  'M-0.5 -8 H0.5 V-6 A1.7 1.7 0 0 1 0.5 -2.8 A2.6 2.6 0 0 1 0.8 2 H-0.8 A2.6 2.6 0 0 1 -0.5 -2.8 A1.7 1.7 0 0 1 -0.5 -6 Z';
const FINIAL_ORIGINS = ['44 30', '180 176.5', '316 30'];
const WINDOW = 'M-2.5 9 V2.5 A2.5 2.5 0 0 1 2.5 2.5 V9 Z';
const WINDOW_OFFSETS = [-24, -12, 0, 12, 24];
const CRESCENT = 'M3 -17.7 A18 18 0 1 0 16.5 7.2 A14.3 14.3 0 1 1 3 -17.7 Z';
const DISTANT_ROOFS =
  'M0 226 A16 15 0 0 1 32 226 H56 V218 A20 18 0 0 1 96 218 V226 H264 V214 A19 17 0 0 1 302 214 ' +
  'V228 H330 A15 14 0 0 1 360 228 V253 H0 Z';

/** A mosque at night, with Ramadan's lamps strung between its minarets. */
export function ShareCardArtwork(): ReactElement {
  const { sky, skyline, light, ground } = CARD_COLORS;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={CARD_WIDTH} height={GROUND_Y + 1} fill={sky} />
      {STARS.map(([cx, cy, r]) => (
        <Circle key={cx} cx={cx} cy={cy} r={r} fill={ground} fillOpacity={0.6} />
      ))}
      <Path d={CRESCENT} transform="translate(181 54)" fill={light} />
      <Path d={DISTANT_ROOFS} fill={skyline} />
      <Path d={MAHYA_CABLE} fill="none" stroke={light} strokeOpacity={0.5} strokeWidth={0.75} />
      {MAHYA_LAMPS.map((lamp) => (
        <G key={lamp.cx} fill={light}>
          <Circle {...lamp} r={4.5} fillOpacity={0.18} />
          <Circle {...lamp} r={1.9} />
        </G>
      ))}
      <G fill={ground}>
        <Path d={MINARET} transform="translate(44 0)" />
        <Path d={MINARET} transform="translate(316 0)" />
        <Path d={MOSQUE_HALF} transform="translate(180 0)" />
        <Path d={MOSQUE_HALF} transform="translate(180 0) scale(-1 1)" />
        <Rect y={GROUND_Y} width={CARD_WIDTH} height={CARD_HEIGHT - GROUND_Y} />
      </G>
      {FINIAL_ORIGINS.map((origin) => (
        <G key={origin} transform={`translate(${origin})`} fill={light}>
          <Path d={FINIAL} />
          <Path d={CRESCENT} transform="translate(0 -11) scale(0.2) rotate(-28)" />
        </G>
      ))}
      {WINDOW_OFFSETS.map((offset) => (
        <Path key={offset} d={WINDOW} transform={`translate(${180 + offset} 209)`} fill={light} />
      ))}
    </Svg>
  );
}
