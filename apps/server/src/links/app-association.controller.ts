import { Controller, Get, Header, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.ts';
import { PUBLIC_CACHE_CONTROL } from '../http/cache-policy.ts';
import { buildAndroidAssetLinks, buildAppleAssociation } from './app-associations.ts';

/** iOS and Android read these files before they open this host's links in the app. */
@Controller('.well-known')
@ApiExcludeController()
export class AppAssociationController {
  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  @Get('apple-app-site-association')
  @Header('cache-control', PUBLIC_CACHE_CONTROL)
  getAppleAssociation(): object {
    return buildAppleAssociation(this.config.iosAppId);
  }

  @Get('assetlinks.json')
  @Header('cache-control', PUBLIC_CACHE_CONTROL)
  getAndroidAssetLinks(): object[] {
    return buildAndroidAssetLinks(this.config.androidCertFingerprints);
  }
}
