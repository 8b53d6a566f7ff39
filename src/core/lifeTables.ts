import type { Language } from './settings';

export interface LifeTable {
  id: 'usBea' | 'clSii' | 'esLis';
  /** Only proper names and figures, so that it reads the same in a report in either language. */
  citation: string;
  publishedIn: Language;
  classes: [years: number, asPublished: string, translated: string][];
}

/** Published useful lives. They are suggestions, and never a default. */
export const LIFE_TABLES: LifeTable[] = [
  {
    id: 'usBea',
    citation: 'U.S. Bureau of Economic Analysis (1997)',
    publishedIn: 'en',
    classes: [
      [
        7,
        'Office, computing, and accounting machinery: 1978 and later',
        'Máquinas de oficina, de cómputo y de contabilidad: desde 1978',
      ],
      [11, 'Communications equipment: Business services', 'Equipos de comunicaciones: servicios a empresas'],
      [15, 'Communications equipment: Other industries', 'Equipos de comunicaciones: otros sectores'],
      [12, 'Instruments', 'Instrumentos'],
      [9, 'Photocopy and related equipment', 'Fotocopiadoras y equipos afines'],
      [18, 'Other fabricated metal products', 'Otros productos metálicos elaborados'],
      [32, 'Steam engines and turbines', 'Máquinas y turbinas de vapor'],
      [8, 'Internal combustion engines', 'Motores de combustión interna'],
      [16, 'Metalworking machines', 'Máquinas para trabajar metales'],
      [
        16,
        'Special industrial machinery, n.e.c.',
        'Maquinaria industrial especializada, no clasificada en otra parte',
      ],
      [
        16,
        'General industrial, including materials handling equipment',
        'Equipos industriales de uso general, incluido el manejo de materiales',
      ],
      [
        33,
        'Electrical transmission, distribution, and industrial apparatus',
        'Aparatos eléctricos de transmisión, de distribución e industriales',
      ],
      [
        14,
        'Trucks, buses, and truck trailers: Local and interurban passenger transit',
        'Camiones, autobuses y remolques: transporte local e interurbano de pasajeros',
      ],
      [
        10,
        'Trucks, buses, and truck trailers: Trucking and warehousing; and auto repair, services, and parking',
        'Camiones, autobuses y remolques: carga y almacenamiento; talleres, servicios y estacionamientos',
      ],
      [
        9,
        'Trucks, buses, and truck trailers: Other industries',
        'Camiones, autobuses y remolques: otros sectores',
      ],
      [15, 'Aircraft: Other industries: 1960 and later', 'Aeronaves: otros sectores, desde 1960'],
      [27, 'Ships and boats', 'Buques y embarcaciones'],
      [28, 'Railroad equipment', 'Equipo ferroviario'],
      [12, 'Household furniture and fixtures', 'Muebles y accesorios domésticos'],
      [14, 'Other furniture', 'Otros muebles'],
      [9, 'Farm tractors', 'Tractores agrícolas'],
      [8, 'Construction tractors', 'Tractores de construcción'],
      [14, 'Agricultural machinery, except tractors', 'Maquinaria agrícola, excepto tractores'],
      [10, 'Construction machinery, except tractors', 'Maquinaria de construcción, excepto tractores'],
      [11, 'Mining and oil field machinery', 'Maquinaria minera y petrolera'],
      [
        10,
        'Service industry machinery: Wholesale and retail trade',
        'Maquinaria del sector de servicios: comercio mayorista y minorista',
      ],
      [
        11,
        'Service industry machinery: Other industries',
        'Maquinaria del sector de servicios: otros sectores',
      ],
      [10, 'Household appliances', 'Electrodomésticos'],
    ],
  },
  {
    id: 'clSii',
    citation: 'Servicio de Impuestos Internos (Chile), Res. 43/2002',
    publishedIn: 'es',
    classes: [
      [
        10,
        'Instalaciones en general (ejemplos: eléctricas, de oficina, etc.)',
        'Installations in general, such as electrical or office ones',
      ],
      [7, 'Camiones de uso general', 'General-purpose trucks'],
      [7, 'Camionetas y jeeps', 'Pickups and jeeps'],
      [7, 'Automóviles', 'Cars'],
      [7, 'Microbuses, taxibuses, furgones y similares', 'Minibuses, shuttle buses, vans and the like'],
      [7, 'Motos en general', 'Motorcycles in general'],
      [7, 'Remolques, semirremolques y carros de arrastre', 'Trailers, semi-trailers and towed carts'],
      [15, 'Maquinarias y equipos en general', 'Machinery and equipment in general'],
      [
        9,
        'Balanzas, hornos microondas, refrigeradores, conservadoras, vitrinas refrigeradas y cocinas',
        'Scales, microwave ovens, refrigerators, freezers, chilled display cases and cookers',
      ],
      [10, 'Equipos de aire y cámaras de refrigeración', 'Air-conditioning equipment and cold rooms'],
      [8, 'Herramientas pesadas', 'Heavy tools'],
      [3, 'Herramientas livianas', 'Light tools'],
      [
        3,
        'Útiles de oficina (ejemplos: máquina de escribir, fotocopiadora, etc.)',
        'Office equipment, such as typewriters and photocopiers',
      ],
      [7, 'Muebles y enseres', 'Furniture and fittings'],
      [
        6,
        'Sistemas computacionales, computadores, periféricos, y similares',
        'Computer systems, computers, peripherals and the like',
      ],
      [10, 'Estanques', 'Tanks'],
      [8, 'Equipos médicos en general', 'Medical equipment in general'],
      [
        7,
        'Equipos de vigilancia y detección y control de incendios, alarmas',
        'Surveillance, fire detection and control equipment, alarms',
      ],
      [6, 'Envases en general', 'Containers in general'],
      [6, 'Equipo de audio y video', 'Audio and video equipment'],
      [
        8,
        'Construcción: Maquinaria destinada a la construcción pesada',
        'Construction: heavy construction machinery',
      ],
      [
        6,
        'Construcción: Bombas, perforadoras, carros remolques, motores a gasolina, grupos electrógenos, soldadoras',
        'Construction: pumps, drills, trailers, petrol engines, generators, welders',
      ],
      [9, 'Transporte terrestre: Tolvas, mecanismo de volteo', 'Land transport: hoppers, tipping gear'],
      [
        7,
        'Transporte terrestre: Carros portacontenedores en general',
        'Land transport: container carriers in general',
      ],
      [
        8,
        'Agricultura: Tractores, segadoras, cultivadoras, fumigadoras, motobombas, pulverizadoras',
        'Agriculture: tractors, mowers, cultivators, fumigators, motor pumps, sprayers',
      ],
      [
        11,
        'Agricultura: Cosechadoras, arados, esparcidoras de abono y de cal, máquinas de ordeñar',
        'Agriculture: harvesters, ploughs, fertiliser and lime spreaders, milking machines',
      ],
      [10, 'Agricultura: Vehículos de carga motorizados', 'Agriculture: motorised cargo vehicles'],
      [
        6,
        'Agricultura: Camiones de carga y camionetas de uso intensivo en la actividad agrícola',
        'Agriculture: trucks and pickups in intensive farm use',
      ],
    ],
  },
  {
    id: 'esLis',
    citation: 'Ley 27/2014 (España), art. 12',
    publishedIn: 'es',
    classes: [
      [30, 'Centrales renovables', 'Renewable power plants'],
      [
        30,
        'Almacenes y depósitos (gaseosos, líquidos y sólidos)',
        'Stores and tanks for gases, liquids and solids',
      ],
      [
        40,
        'Subestaciones. Redes de transporte y distribución de energía',
        'Substations; power transmission and distribution networks',
      ],
      [30, 'Cables', 'Cables'],
      [20, 'Resto instalaciones', 'Other installations'],
      [18, 'Maquinaria', 'Machinery'],
      [14, 'Equipos médicos y asimilados', 'Medical and similar equipment'],
      [25, 'Locomotoras, vagones y equipos de tracción', 'Locomotives, wagons and traction equipment'],
      [20, 'Buques, aeronaves', 'Ships, aircraft'],
      [20, 'Elementos de transporte interno', 'Internal transport equipment'],
      [14, 'Elementos de transporte externo', 'External transport vehicles'],
      [10, 'Autocamiones', 'Trucks'],
      [20, 'Mobiliario', 'Furniture'],
      [8, 'Útiles y herramientas', 'Implements and tools'],
      [6, 'Moldes, matrices y modelos', 'Moulds, dies and patterns'],
      [14, 'Otros enseres', 'Other fittings'],
      [10, 'Equipos electrónicos', 'Electronic equipment'],
      [8, 'Equipos para procesos de información', 'Data-processing equipment'],
      [20, 'Otros elementos', 'Other items'],
    ],
  },
];
