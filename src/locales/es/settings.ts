import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  settings: {
    title: 'Configuración',
    noName: 'Su nombre',
    noNameHint: 'Aparece bajo la línea de firma',
    printed: 'Se imprime en los informes',
    paper: {
      letter: 'Carta',
      a4: 'A4',
    },
    firm: 'Logotipo y datos de contacto',
    firmHint:
      'Un avalúo concluido conserva el logotipo y los datos con que se concluyó, en cualquier dispositivo.',
    chooseLogo: 'Elegir un logotipo',
    changeLogo: 'Cambiar el logotipo',
    removeLogo: 'Quitar el logotipo',
    wording: 'Sus textos habituales',
    wordingHint:
      'Los avalúos nuevos empiezan con estos textos; los guardados conservan los suyos. Un texto sin editar cambia con el idioma.',
    restoreQuestion: '¿Restaurar el texto estándar?',
    restoreHint: 'Su texto se elimina de Configuración. Los avalúos guardados conservan el suyo.',
    restore: 'Restaurar',
    languageAndNumbers: 'Idioma y números',
    languages: {
      system: 'Sistema',
      en: 'English',
      es: 'Español',
    },
    samples: { _: '1,234.56', ',': '1.234,56' },
    newValuations: 'Para avalúos nuevos',
    newValuationsHint:
      'Los avalúos guardados conservan su moneda y su redondeo. Ningún valor guardado cambia al modificar la configuración.',
    yourData: 'Sus datos',
    privacy:
      'Peritia no usa cuentas ni envía nada. Sus avalúos y fotos permanecen en este dispositivo hasta que usted los comparte, salvo por su propio respaldo de iPhone o iPad. Expórtelos con regularidad para no perderlos.',
    version: 'Peritia {{version}}',
  },
};
