export interface SharingServices {}
