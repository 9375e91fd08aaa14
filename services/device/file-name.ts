const MAX_STEM = 60;

/** File names carry users' text, such as a customer's name, which may hold anything. */
export function safeFileName(name: string): string {
  const cleaned = name.replace(/[\u0000-\u001f\s"#%*/:<>?[\\\]^`{|}]+/g, ' ').replace(/^[\s.]+/, '');
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,4})?$/.exec(cleaned)!;
  return [...stem].slice(0, MAX_STEM).join('').trim() + extension;
}
