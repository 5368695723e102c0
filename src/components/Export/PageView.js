import { memo } from 'react';
import Svg, { G, Image, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies, palette } from '../../constants/theme.js';
import { CAP_HEIGHT } from '../../domain/drawing/textMetrics.js';
import { useMediaUri } from '../../hooks/useMediaUri.js';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' };

const PathItem = ({ data, paint, scale }) => (
  <Path
    d={data}
    fill={paint.fill ?? 'none'}
    stroke={paint.stroke}
    strokeWidth={paint.strokeWidth}
    strokeDasharray={paint.dash}
    transform={`scale(${scale})`}
  />
);

const TextItem = ({ text, style, x, y, align, angle }) => (
  <Text
    y={(style.size * CAP_HEIGHT) / 2}
    transform={`translate(${x} ${y}) rotate(${angle})`}
    textAnchor={TEXT_ANCHORS[align]}
    fontFamily={fontFamilies[style.weight]}
    fontSize={style.size}
    fill={style.color}
  >
    {text}
  </Text>
);

const ImageItem = ({ mediaId, width, height }) => {
  const uri = useMediaUri(mediaId);
  return (
    uri && (
      <Image
        href={uri}
        width={width}
        height={height}
        preserveAspectRatio="xMidYMid slice"
      />
    )
  );
};

const GroupItem = ({ x = 0, y = 0, items }) => (
  <G transform={`translate(${x} ${y})`}>
    {items.map((item, index) => {
      const Item = ITEM_COMPONENTS[item.type];
      return <Item key={index} {...item} />;
    })}
  </G>
);

const ITEM_COMPONENTS = {
  group: GroupItem,
  image: ImageItem,
  path: PathItem,
  text: TextItem,
};

/** Paints a laid-out PDF page, fitted into `width` and `height`. */
const PageView = ({ page, width, height }) => (
  <Svg
    width={width}
    height={height}
    viewBox={`0 0 ${page.width} ${page.height}`}
  >
    <Rect width={page.width} height={page.height} fill={palette.surface} />
    <GroupItem items={page.items} />
  </Svg>
);

export default memo(PageView);
