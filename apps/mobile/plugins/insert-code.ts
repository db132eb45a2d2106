import { CodeGenerator } from 'expo/config-plugins';

export const SWIFT_LAUNCH_END =
  /return super\.application\(application, didFinishLaunchingWithOptions/;

/** Puts `code` before a line of a generated file, once. The build fails if Expo drops that line. */
export function insertCode(
  file: { contents: string },
  { tag, before, code }: { tag: string; before: RegExp; code: string },
): void {
  file.contents = CodeGenerator.mergeContents({
    src: file.contents,
    newSrc: code,
    tag,
    anchor: before,
    offset: 0,
    comment: '//',
  }).contents;
}
