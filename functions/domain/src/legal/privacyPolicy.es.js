export function getSpanishPrivacyPolicy({ operatorName, operatorEmail }) {
  return {
    title: 'Política de privacidad',
    summary:
      'Guardamos solo lo que Ráfaga necesita para funcionar. Ningún otro motero ve tu correo ni tu garaje exacto. No mostramos anuncios, no vendemos datos y nunca seguimos tu ubicación en segundo plano.',
    sections: [
      {
        heading: 'Quién es el responsable',
        paragraphs: [
          `${operatorName} es responsable del tratamiento de tus datos. Para cualquier cuestión de privacidad, escribe a ${operatorEmail}.`,
        ],
      },
      {
        heading: 'Qué guardamos',
        paragraphs: [
          'Usamos estos datos para prestarte el servicio que solicitas. Los límites contra abusos, los registros, las denuncias y los informes de fallos se basan en nuestro interés legítimo en que sea seguro y funcione.',
        ],
        items: [
          'Tu correo, para que puedas entrar y para avisarte si una ruta se cancela o cambia, o si te quitan de ella.',
          'Tu perfil: nombre, localidad, idioma, ritmo, motos, disponibilidad y, si lo marcas, el punto de tu garaje.',
          'Tu actividad: las rutas que organizas, guías, a las que te apuntas y en las que confirmas tu llegada, puntos, avisos, con quién has rodado, seguimientos, bloqueos y denuncias.',
          'Registros temporales de códigos de acceso y de peticiones por correo, dirección IP y cuenta, para limitar abusos.',
          'Registros del servidor con peticiones y errores, que pueden incluir tu dirección IP y el identificador de tu cuenta.',
          'Informes de fallos, con el modelo del móvil, la versión del sistema y un identificador de instalación.',
        ],
      },
      {
        heading: 'Ubicación y cámara',
        paragraphs: [
          'Con tu permiso, la app lee tu posición cuando buscas desde ella, centras un mapa, inicias una ruta o confirmas tu llegada. Una búsqueda envía solo las zonas del mapa donde buscar. Al iniciar una ruta o confirmar tu llegada se envía tu posición para compararla con el punto de salida, y nuestros servidores no la guardan. Para funcionar sin conexión, tu móvil conserva la posición de tu última búsqueda y la de una llegada sin enviar. La cámara solo lee el código de llegada y ninguna imagen sale de tu móvil.',
        ],
      },
      {
        heading: 'Qué ven los demás moteros',
        paragraphs: ['Solo quien ha iniciado sesión puede ver perfiles y participantes.'],
        items: [
          'Si tu perfil es visible, pueden encontrarte y ver tu nombre, localidad, idioma, ritmo, motos, disponibilidad y fecha de alta, además de tu nivel, puntos, kilómetros, racha y número de rutas.',
          'En lugar del punto de tu garaje reciben el centro de una zona de unos 4 × 5 km a su alrededor, o alrededor de tu localidad.',
          'Si tu perfil no es visible, no apareces en ninguna búsqueda. Los participantes y el guía de una ruta en la que vas sí te ven y pueden abrir tu perfil, también después de la ruta.',
          'Mientras una ruta está programada, cualquier motero ve a sus participantes visibles. Después, solo los ven sus participantes y su guía. Ven la moto que llevas, y cuándo y cómo confirmaste tu llegada. Ninguna pantalla muestra a otro motero la lista de rutas a las que te has apuntado.',
          'Cualquier motero ve el punto de salida exacto, las paradas y las notas de una ruta, y el nombre de quien la organiza y de su guía, sean visibles o no. No pongas la salida en tu garaje.',
          'Quien tenga el enlace de una ruta ve su título, hora, localidad, distancia, duración y la forma del recorrido, pero ningún nombre.',
          'Un motero al que sigues puede ver que lo haces. Uno al que bloqueas puede saberlo. A uno al que denuncias no le decimos quién ha sido.',
        ],
      },
      {
        heading: 'Quién trata datos por nuestra cuenta',
        paragraphs: [
          'Google presta el inicio de sesión, la base de datos, los servidores y los informes de fallos (Firebase) y los mapas (Google Maps), y puede tratar datos fuera del Espacio Económico Europeo con cláusulas contractuales tipo. Nuestro proveedor de correo entrega nuestros mensajes.',
        ],
      },
      {
        heading: 'Eliminar tu cuenta',
        paragraphs: [
          `Conservamos tus datos hasta que eliminas tu cuenta. Hazlo en Yo, Ajustes, Eliminar cuenta, o escribe a ${operatorEmail} desde el correo con el que entras.`,
          'Al eliminarla se borran tu correo, tu perfil, tu garaje, tus puntos, tus avisos, tus seguimientos y tus bloqueos. Las próximas rutas que organizas se cancelan y sales de aquellas a las que te habías apuntado. Las rutas pasadas y las canceladas se conservan sin tu nombre ni tus notas; las que organizaste mantienen su título y su recorrido.',
          'Las denuncias sobre ti se borran, y las que enviaste pierden tu nombre y tu texto. Las que ya nos llegaron por correo se conservan solo mientras haga falta para atenderlas, y los registros e informes de fallos, hasta que caducan. Cerrar sesión o eliminar la cuenta también borra de tu móvil las listas guardadas, las acciones sin enviar y los recordatorios.',
        ],
      },
      {
        heading: 'Tus derechos y una copia de tus datos',
        paragraphs: [
          `Para obtener una copia de tus datos, corregirlos, llevártelos, limitar su uso u oponerte a él, escribe a ${operatorEmail} desde el correo con el que entras. Respondemos en el plazo de un mes. También puedes reclamar ante la Agencia Española de Protección de Datos (aepd.es).`,
        ],
      },
    ],
  };
}
