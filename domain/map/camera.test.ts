import {VIEWPORT} from '../../tests/support/mapBuilders';
import {focusPoint, framePoints, revealPoint, zoomCamera} from './camera';

const ORIGIN_CAMERA = {x: 0, y: 0, scale: 1};
const SHEET_VIEWPORT = {...VIEWPORT, bottomInset: 400};

describe('framePoints', () => {
  it('fits the points between the paddings', () => {
    expect(
      framePoints(
        [
          {x: 0, y: 0},
          {x: 608, y: 0},
        ],
        VIEWPORT,
      ),
    ).toEqual({x: 304, y: 0, scale: 0.5});
  });

  it('limits the scale for points that coincide', () => {
    expect(
      framePoints(
        [
          {x: 5, y: 5},
          {x: 5, y: 5},
        ],
        VIEWPORT,
      ),
    ).toEqual({x: 5, y: 5, scale: 1.5});
  });

  it('keeps a positive scale when a sheet covers the whole view', () => {
    const camera = framePoints(
      [
        {x: 0, y: 0},
        {x: 0, y: 480},
      ],
      {...VIEWPORT, bottomInset: 900},
    );

    expect(camera.scale).toBe(0.1);
  });
});

describe('focusPoint', () => {
  it('centres the point above a sheet', () => {
    expect(focusPoint(ORIGIN_CAMERA, {x: 50, y: 50}, SHEET_VIEWPORT)).toEqual({
      x: 50,
      y: 250,
      scale: 1,
    });
  });

  it('zooms in from an overview', () => {
    expect(
      focusPoint({x: 0, y: 0, scale: 0.2}, {x: 0, y: 0}, VIEWPORT).scale,
    ).toBe(0.9);
  });
});

describe('revealPoint', () => {
  it('leaves the camera alone when the point is visible', () => {
    expect(
      revealPoint(ORIGIN_CAMERA, {x: 100, y: -100}, SHEET_VIEWPORT),
    ).toEqual(ORIGIN_CAMERA);
  });

  it('pans a covered point to just above the sheet', () => {
    expect(
      revealPoint(ORIGIN_CAMERA, {x: 100, y: 100}, SHEET_VIEWPORT),
    ).toEqual({x: 0, y: 148, scale: 1});
  });
});

describe('zoomCamera', () => {
  it.each([
    [1, 2, 2],
    [6, 2, 8],
    [0.3, 0.5, 0.2],
    [0.1, 0.5, 0.1],
  ])('takes scale %f by factor %f to %f', (scale, factor, expected) => {
    expect(zoomCamera({x: 0, y: 0, scale}, factor, 0.2, VIEWPORT).scale).toBe(
      expected,
    );
  });

  it('zooms about the centre of the uncovered part', () => {
    expect(zoomCamera(ORIGIN_CAMERA, 2, 0.2, SHEET_VIEWPORT)).toEqual({
      x: 0,
      y: -100,
      scale: 2,
    });
  });
});
