import {getCentreline} from '../../src/ink/centreline';
import {LiveStroke} from '../../src/ink/live_stroke';
import {createStroke} from '../../src/ink/stroke';
import {isFilled, parsePolygons, PEN} from './support';

function createLoopPoints(count) {
  return Array.from({length: count}, (_, index) => ({
    x: 20 + index / 8 + 8 * Math.cos(index / 10),
    y: 50 + 12 * Math.sin(index / 10),
    pressure: 0.5 + 0.3 * Math.sin(index / 9),
    t: index * 4,
  }));
}

function writeLiveStroke(points) {
  const liveStroke = new LiveStroke(PEN);
  points.forEach(point => liveStroke.addPoints([point]));
  return liveStroke;
}

test('has the centreline of the stroke that it becomes', () => {
  const points = createLoopPoints(500);
  expect(writeLiveStroke(points).builder.getNodes()).toEqual(
    getCentreline(createStroke({...PEN, points})).nodes,
  );
});

test('its segments and tail cover every sample', () => {
  const points = createLoopPoints(300);
  const liveStroke = writeLiveStroke(points);
  const segments = liveStroke.batchGroups
    .flat()
    .flatMap(batch => batch.segments);
  const polygons = [...segments, liveStroke.getTail()].flatMap(({paths}) =>
    parsePolygons(paths[0]),
  );
  expect(points.filter(point => !isFilled(polygons, point))).toEqual([]);
});

test('its tail stays short in a long stroke', () => {
  const [tailPath] = writeLiveStroke(createLoopPoints(5000)).getTail().paths;
  expect(tailPath.length).toBeLessThan(1000);
});

test('a sample redraws few segments, however long a scribble in one spot is', () => {
  const points = createLoopPoints(5000).map((point, index) => ({
    ...point,
    x: point.x - index / 8,
  }));
  const liveStroke = writeLiveStroke(points.slice(0, -40));
  const batchesBefore = liveStroke.batchGroups.flat();
  liveStroke.addPoints(points.slice(-40));
  const redrawnSegments = liveStroke.batchGroups
    .flat()
    .filter(batch => !batchesBefore.includes(batch))
    .flatMap(batch => batch.segments);
  expect(redrawnSegments.length).toBeGreaterThan(0);
  expect(redrawnSegments.length).toBeLessThan(liveStroke.segmentCount / 8);
});

test('a sample replaces few batch groups, however long the stroke is', () => {
  const points = createLoopPoints(30000).map((point, index) => ({
    ...point,
    x: point.x - index / 8,
  }));
  const liveStroke = writeLiveStroke(points.slice(0, -40));
  const groupsBefore = [...liveStroke.batchGroups];
  liveStroke.addPoints(points.slice(-40));
  const replacedGroups = liveStroke.batchGroups.filter(
    group => !groupsBefore.includes(group),
  );
  expect(groupsBefore.length).toBeGreaterThan(4);
  expect(replacedGroups).toHaveLength(1);
});

test('draws predicted points without storing them', () => {
  const points = createLoopPoints(5);
  const liveStroke = writeLiveStroke(points);
  const prediction = {x: 60, y: 90, pressure: 0.5, t: 30};
  const [tailPath] = liveStroke.getTail([prediction]).paths;
  expect(isFilled(parsePolygons(tailPath), prediction)).toBe(true);
  expect(liveStroke.toStroke()).toEqual(createStroke({...PEN, points}));
});
