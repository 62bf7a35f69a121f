import {buildPoint} from '../../tests/support/festivalBuilders';
import {buildScene, VIEWPORT} from '../../tests/support/mapBuilders';
import {resolveCameraGoal} from './cameraGoal';

const SCENE = buildScene();

function frameRemainingRoute(remainingM, camera = {x: 0, y: 0, scale: 8}) {
  const routePoints = [buildPoint(-remainingM, 0), buildPoint(0, 0)];
  return resolveCameraGoal(
    SCENE,
    {kind: 'route', routePoints},
    camera,
    VIEWPORT,
  );
}

it('keeps the scale when a route becomes slightly shorter', () => {
  const camera = frameRemainingRoute(500);

  expect(frameRemainingRoute(460, camera).scale).toBe(camera.scale);
});

it('centres the rest of a route at the kept scale', () => {
  const camera = frameRemainingRoute(500);

  expect(frameRemainingRoute(460, camera).x - camera.x).toBeCloseTo(20, 0);
});

it('zooms in when half of a route is left', () => {
  const camera = frameRemainingRoute(500);

  expect(frameRemainingRoute(250, camera).scale).toBeCloseTo(2 * camera.scale);
});
