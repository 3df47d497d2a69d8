export const DEV_AUTH_SECRET = 'development-only-secret-of-miradouro';

export const DEV_LOGINS = {
  publisher: {
    name: 'Marta Freitas',
    email: 'publisher@antilia.example',
    password: 'antilia-publisher',
  },
  editor: { name: 'Rui Gouveia', email: 'editor@antilia.example', password: 'antilia-editor' },
} as const;
