/** Records what React's Profiler reports, for render-count tests and the screen benchmark. */
import { Profiler } from 'react';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

let renders = [];

function recordRender(id, _phase, durationMs) {
  renders.push({ id, durationMs });
}

/** Gives React `readTimeMs` as its clock, and lists the height of a phone. Call this before the first launch. */
export function setUpProfiling(readTimeMs = Date.now) {
  performance.now = readTimeMs;
  const listLayout = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
  listLayout.measureParentSize = () => PHONE_LAYOUT;
  listLayout.measureFirstChildLayout = () => PHONE_LAYOUT;
}

/** Returns `Component` inside a Profiler whose id is `getId(props)`. */
export function addProfiler(Component, getId) {
  return function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={recordRender}>
        <Component {...props} />
      </Profiler>
    );
  };
}

/** Resolves to one `{id, durationMs}` for each commit of each Profiler while `action` runs. */
export async function recordRenders(action) {
  renders = [];
  await action();
  return [...renders];
}
