import { memo } from 'react';

import SurfaceMaterial from './SurfaceMaterial.js';
import { useBatchGeometry } from './useBatchGeometry.js';

const UNLIT_RENDER_ORDERS = { sky: -1, shade: 1, glass: 2 };

const BatchMesh = ({ batch }) => {
  const renderOrder = UNLIT_RENDER_ORDERS[batch.material] ?? 0;
  const isLit = renderOrder === 0;
  return (
    <mesh
      geometry={useBatchGeometry(batch)}
      renderOrder={renderOrder}
      castShadow={isLit && batch.material !== 'lawn'}
      receiveShadow={isLit}
    >
      <SurfaceMaterial name={batch.material} />
    </mesh>
  );
};

const Layer = ({ batches }) =>
  batches.map(batch => <BatchMesh key={batch.material} batch={batch} />);

export default memo(Layer);
