import type { search as english } from "@/lib/i18n/locales/en/search";

export const search: typeof english = {
  placeholder: "Murales, artistas, lugares",
  style: "Estilo",
  theme: "Tema",
  sorts: {
    newest: "Más recientes",
    popular: "Populares",
    nearest: "Más cerca",
  },
  filters: {
    title: "Filtros",
    activeCount_one: "Filtros, {{count}} activo",
    activeCount_other: "Filtros, {{count}} activos",
    remove: "Quitar el filtro: {{label}}",
    distance: "Distancia",
    any: "Cualquiera",
    sort: "Ordenar por",
    createdFrom: "Creado desde",
    createdUntil: "Creado hasta",
    anyDate: "Cualquier fecha",
    fromDate: "Desde el {{date}}",
    untilDate: "Hasta el {{date}}",
    unseen: "Sin ver",
    unseenDescription: "Oculta los murales que ya has visto",
    gone: "Incluir desaparecidos",
    goneDescription: "Obras que se han tapado o retirado",
  },
  origin: {
    user: "Distancias desde tu posición",
    mapCenter: "Distancias desde el centro del mapa",
    locate: "Ubicarme",
  },
  errors: {},
};
