import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './files';

/** The fields of project.pbxproj objects that the checks read. */
export interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  productRef?: string;
  productName?: string;
  target?: string;
  dependencies?: string[];
  buildPhases?: string[];
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  baseConfigurationReference?: string;
  buildSettings?: Record<string, unknown>;
  dstSubfolderSpec?: number;
  shellScript?: string;
}

export const projectText = readText('Doorkey.xcodeproj/project.pbxproj');
export const objects = parse(projectText).objects as Record<
  string,
  ProjectObject
>;

export function getObject(id: string | undefined): ProjectObject {
  const object = objects[id ?? ''];
  if (!object) {
    throw new Error(`project.pbxproj has no object with the id ${id}.`);
  }
  return object;
}

export function findObjectId(isa: string, name?: string): string | undefined {
  return Object.keys(objects).find(
    id => getObject(id).isa === isa && getObject(id).name === name,
  );
}

export function getTarget(name: string): ProjectObject {
  return getObject(findObjectId('PBXNativeTarget', name));
}

export function getConfigurations(owner: ProjectObject): ProjectObject[] {
  const list = getObject(owner.buildConfigurationList);
  return (list.buildConfigurations ?? []).map(getObject);
}

export function getPhases(targetName: string, isa: string): ProjectObject[] {
  return (getTarget(targetName).buildPhases ?? [])
    .map(getObject)
    .filter(phase => phase.isa === isa);
}

/** The path of a file or group, relative to ios/. */
export function getPath(id: string): string {
  const parentId = Object.keys(objects).find(candidateId =>
    getObject(candidateId).children?.includes(id),
  );
  return path.join(parentId ? getPath(parentId) : '', getObject(id).path ?? '');
}

/** The sorted paths and package products of a target's phases of type `isa`. */
export function listPhaseInputs(targetName: string, isa: string): string[] {
  return getPhases(targetName, isa)
    .flatMap(phase => phase.files ?? [])
    .map(getObject)
    .flatMap(({ fileRef, productRef }) =>
      fileRef
        ? (getObject(fileRef).children ?? [fileRef]).map(getPath)
        : [getObject(productRef).productName ?? ''],
    )
    .sort();
}

function readXcconfig(): Record<string, string> {
  const text = readText('Doorkey.xcconfig').replace(/\/\/.*/g, '');
  const assignments = text.matchAll(/^(\w+) *= *(.*?) *$/gm);
  return Object.fromEntries(
    Array.from(assignments, ([, name, value]) => [name, value]),
  );
}

/** Expands each `$(NAME)` from Doorkey.xcconfig, innermost first, as Xcode does. */
export function expandSettings(text: string, configuration = 'Debug'): string {
  const settings: Record<string, string> = {
    ...readXcconfig(),
    CONFIGURATION: configuration,
  };
  const expandedText = text.replace(
    /\$\((\w*)\)/g,
    (_, name: string) => settings[name] ?? '',
  );
  return expandedText === text
    ? text
    : expandSettings(expandedText, configuration);
}
