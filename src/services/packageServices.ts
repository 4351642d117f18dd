export type PackageServices = object;
