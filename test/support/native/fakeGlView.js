import { createElement, useEffect } from 'react';
import { View } from 'react-native';

// Methods that throw in expo-gl.
const UNIMPLEMENTED_METHOD =
  /^(compressedTex|renderbufferStorageMultisample|getBufferSubData|fenceSync|clientWaitSync|getTexParameter)/;

const PARAMETERS = {
  VERSION: 'OpenGL ES 3.0',
  SHADING_LANGUAGE_VERSION: 'OpenGL ES GLSL ES 3.00',
  SCISSOR_BOX: [0, 0, 1, 1],
  VIEWPORT: [0, 0, 1, 1],
  MAX_TEXTURE_SIZE: 4096,
};

const RESULTS = {
  getParameter: name => PARAMETERS[name] ?? 16,
  getExtension: () => null,
  getSupportedExtensions: () => [],
  getShaderPrecisionFormat: () => ({ precision: 23 }),
  getProgramParameter: (program, name) => (name === 'LINK_STATUS' ? true : 0),
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
};

/**
 * An expo-gl for `jest.mock`. Its context draws nothing, but lets the real three
 * and fiber run. `callCounts` maps each GL method's name to its number of calls.
 */
export const createFakeGl = () => {
  const callCounts = new Map();
  const createMethod =
    name =>
    (...callArguments) => {
      if (UNIMPLEMENTED_METHOD.test(name)) {
        throw new Error(`EXGL: ${name}() isn't implemented yet!`);
      }
      callCounts.set(name, (callCounts.get(name) ?? 0) + 1);
      return RESULTS[name] ? RESULTS[name](...callArguments) : {};
    };
  const context = new Proxy(
    { drawingBufferWidth: 1, drawingBufferHeight: 1 },
    {
      get: (target, name) => {
        if (name in target || typeof name !== 'string') {
          return target[name];
        }
        return /^[A-Z]/.test(name) ? name : createMethod(name);
      },
    },
  );

  const GLView = ({ onContextCreate }) => {
    useEffect(() => onContextCreate(context), [onContextCreate]);
    return createElement(View);
  };
  return { GLView, callCounts };
};
