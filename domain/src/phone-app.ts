/** The iOS bundle identifier and Android package name, unless `APP_IDENTIFIER` gives another. */
export const DEFAULT_APP_IDENTIFIER = 'org.miradouro.app';

/** The site's addresses that open in the phone app when it is installed. */
export const APP_LINK_PREFIXES = ['/i/', '/indicator/'];
