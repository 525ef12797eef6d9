/* Positions are relative to the eye: x east, y north, z up, in metres. Colours are sRGB. */

const SKY = /* glsl */ `
uniform vec3 zenith;
uniform vec3 haze;
uniform float sinLandEdge;

vec3 skyAlong(vec3 ray) {
  return mix(haze, zenith, 1.0 - exp(-3.6 * max(0.0, normalize(ray).z - sinLandEdge)));
}`;

export const SKY_SHADERS = {
  vertexShader: /* glsl */ `
    varying vec3 ray;

    void main() {
      vec3 inView = vec3(position.x / projectionMatrix[0][0], position.y / projectionMatrix[1][1], -1.0);
      ray = inView * mat3(viewMatrix);
      gl_Position = vec4(position.xy, 1.0, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    ${SKY}
    varying vec3 ray;

    void main() {
      gl_FragColor = vec4(skyAlong(ray), 1.0);
    }`,
};

export const LAND_SHADERS = {
  vertexShader: /* glsl */ `
    uniform vec3 eyeM;
    uniform float curvePerM;
    uniform float stretch;
    uniform vec4 grainPlacement;
    attribute vec2 slope;
    varying vec3 fromEyeM;
    varying vec2 groundSlope;
    varying vec2 grainAt;
    varying float heightM;
    varying float wetness;

    void main() {
      fromEyeM = position - eyeM;
      fromEyeM.z = (fromEyeM.z - dot(fromEyeM.xy, fromEyeM.xy) * curvePerM) * stretch;
      groundSlope = slope * stretch;
      grainAt = grainPlacement.xy + position.xy * grainPlacement.zw;
      heightM = position.z;
      // The sea is stored as exactly 0. Land below sea level stays land.
      wetness = 1.0 - min(1.0, abs(position.z));
      gl_Position = projectionMatrix * viewMatrix * vec4(fromEyeM, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    ${SKY}
    uniform vec3 lowland, plain, forest, rock, snow, sea, sunlight, shade;
    uniform vec3 towardsSun;
    uniform float snowLineM;
    uniform float hazePerM;
    uniform vec2 fadeM;
    uniform sampler2D grain;
    varying vec3 fromEyeM;
    varying vec2 groundSlope;
    varying vec2 grainAt;
    varying float heightM;
    varying float wetness;

    void main() {
      // A faint mottle shows distance and motion where the ground is flat.
      vec3 mottle = texture2D(grain, grainAt).rgb * 0.6 + texture2D(grain, grainAt * 8.0).rgb * 0.4 - 0.5;
      float steepness = min(1.0, length(groundSlope));

      float level = heightM / snowLineM + mottle.r * 0.12;
      vec3 colour = mix(lowland, plain, smoothstep(300.0, 1500.0, heightM + mottle.r * 900.0));
      colour = mix(colour, forest, smoothstep(0.44, 0.66, level + steepness * 0.6));
      colour = mix(colour, rock, smoothstep(0.76, 0.90, level));
      colour = mix(colour, snow, smoothstep(0.93, 1.0, level));
      colour *= 1.0 + mottle.g * 0.26;

      vec3 normal = normalize(vec3(-groundSlope * 1.6 + mottle.gb * steepness * 0.9, 1.0));
      colour *= mix(shade, sunlight, clamp(dot(normal, towardsSun) * 1.25, 0.0, 1.1));
      colour = mix(colour, sea * (1.0 + mottle.b * 0.14), smoothstep(0.45, 0.55, wetness));

      float distanceM = length(fromEyeM.xy);
      colour = mix(haze, colour, exp(-distanceM * hazePerM));
      colour = mix(colour, skyAlong(fromEyeM), smoothstep(fadeM.x, fadeM.y, distanceM));
      gl_FragColor = vec4(colour, 1.0);
    }`,
};
