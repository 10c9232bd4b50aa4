import config from '../tailwind.config';

// Tailwind looks for its config in the folder that it runs in.
export default { ...config, content: config.content.files.map((files) => `../${files}`) };
