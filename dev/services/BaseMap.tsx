import { memo, type ReactNode, useId } from 'react';

import { listOutlinePaths, OUTLINE_EXTENT } from './countryOutlines';
import { type MapCamera } from '../../src/services/mapView';
import { useAppTheme } from '../../src/theme/theme';
import { type Size } from '../../src/utils/mapViewport';
import { getWorldSize, projectCoordinates, type WorldPoint } from '../../src/utils/mercator';

/** Natural Earth has no detail from this zoom on, so a schematic street grid replaces it. */
const MIN_STREET_ZOOM = 10;

interface LayerProps {
  topLeft: WorldPoint;
  zoom: number;
}

export const BaseMap = memo(function BaseMap({ camera, size }: { camera: MapCamera; size: Size }) {
  const { x, y } = projectCoordinates(camera);
  const halfWidth = size.width / 2 / getWorldSize(camera.zoom);
  const halfHeight = size.height / 2 / getWorldSize(camera.zoom);
  const topLeft = { x: x - halfWidth, y: y - halfHeight };
  if (camera.zoom >= MIN_STREET_ZOOM) return <StreetGrid topLeft={topLeft} zoom={camera.zoom} />;
  return (
    <Countries topLeft={topLeft} bottomRight={{ x: x + halfWidth, y: y + halfHeight }} zoom={camera.zoom} />
  );
});

function Countries({ topLeft, bottomRight, zoom }: LayerProps & { bottomRight: WorldPoint }): ReactNode {
  const { colors } = useAppTheme();
  const worldSize = getWorldSize(zoom);
  // A view across the antimeridian also shows the previous or the next copy of the world.
  return [-1, 0, 1].map((worldIndex) => {
    const view = {
      topLeft: { ...topLeft, x: topLeft.x - worldIndex },
      bottomRight: { ...bottomRight, x: bottomRight.x - worldIndex },
    };
    return (
      <g
        key={worldIndex}
        transform={`translate(${-view.topLeft.x * worldSize} ${-topLeft.y * worldSize}) scale(${worldSize / OUTLINE_EXTENT})`}
        fill={colors.mapLand}
        stroke={colors.mapBorder}
        strokeWidth={(0.6 * OUTLINE_EXTENT) / worldSize}
        strokeLinejoin="bevel"
      >
        {listOutlinePaths(view, zoom).map(({ key, path }) => (
          <path key={key} d={path} />
        ))}
      </g>
    );
  });
}

function StreetGrid({ topLeft, zoom }: LayerProps): ReactNode {
  const { colors } = useAppTheme();
  const patternId = useId();
  const worldSize = getWorldSize(zoom);
  return (
    <>
      <pattern
        id={patternId}
        width={300}
        height={220}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${-topLeft.x * worldSize} ${-topLeft.y * worldSize}) rotate(-18) scale(${2 ** (zoom % 1)})`}
      >
        <rect width={300} height={220} fill={colors.divider} />
        <rect x={85} y={65} width={70} height={50} fill={colors.successContainer} />
        <g stroke={colors.mapLand} fill="none">
          <path d="M20 0V220M0 20H300" strokeWidth={9} />
          <path d="M85 0V220M155 0V220M235 20V170M0 115H300M20 65H235M0 170H300" strokeWidth={4} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
