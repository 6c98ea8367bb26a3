openapi: 3.0.3
info:
  title: Murada API
  version: 1.0.0
paths:
  /geocode/reverse:
    get:
      operationId: reverse_geocode
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geocode
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodedAddress'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /geocode/search:
    get:
      operationId: search_places
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - street
          - neighbourhood
          - city
          type: string
          minLength: 1
      - in: query
        name: lang
        schema:
          enum:
          - en
          - es
          - ca
          type: string
          minLength: 1
        description: Defaults to the Accept-Language header.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With lng, ranks nearby places first.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        required: true
      tags:
      - geocode
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/murals:
    get:
      operationId: list_own_murals
      description: The signed-in user's murals, including unpublished and hidden ones.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMuralSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/routes:
    get:
      operationId: list_own_routes
      description: The signed-in user's routes, including incomplete and hidden ones.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRouteSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    ContentStatus:
      enum:
      - active
      - hidden
      - deleted
      type: string
    ErrorBody:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
          readOnly: true
      required:
      - code
      - fields
      - message
    FieldError:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
      required:
      - code
      - message
    GeocodedAddress:
      type: object
      description: An unknown part is an empty string; outside imported cities, every
        part is.
      properties:
        address:
          type: string
          readOnly: true
        street:
          type: string
          readOnly: true
        house_number:
          type: string
          readOnly: true
        neighbourhood:
          type: string
          readOnly: true
        city:
          type: string
          readOnly: true
      required:
      - address
      - city
      - house_number
      - neighbourhood
      - street
    Kind:
      enum:
      - street
      - neighbourhood
      - city
      type: string
    MuralSummary:
      type: object
      description: A mural in a list.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        owner:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
          nullable: true
        artist:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
          nullable: true
        artist_name:
          type: string
          readOnly: true
        style:
          allOf:
          - $ref: '#/components/schemas/Style'
          readOnly: true
        theme:
          allOf:
          - $ref: '#/components/schemas/Theme'
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        address:
          type: string
          readOnly: true
        neighbourhood:
          type: string
          readOnly: true
        distance_m:
          type: number
          format: double
          readOnly: true
          nullable: true
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          readOnly: true
          nullable: true
        visibility:
          allOf:
          - $ref: '#/components/schemas/Visibility'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ContentStatus'
          readOnly: true
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        photo_count:
          type: integer
          readOnly: true
        like_count:
          type: integer
          readOnly: true
        comment_count:
          type: integer
          readOnly: true
        save_count:
          type: integer
          readOnly: true
        is_gone:
          type: boolean
          readOnly: true
        is_liked:
          type: boolean
          readOnly: true
        is_saved:
          type: boolean
          readOnly: true
        is_seen:
          type: boolean
          readOnly: true
      required:
      - address
      - artist
      - artist_name
      - comment_count
      - cover_photo
      - distance_m
      - id
      - is_gone
      - is_liked
      - is_saved
      - is_seen
      - lat
      - like_count
      - lng
      - neighbourhood
      - owner
      - photo_count
      - published_at
      - save_count
      - status
      - style
      - theme
      - title
      - visibility
    PaginatedMuralSummaryList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MuralSummary'
        next_cursor:
          type: string
          nullable: true
    PaginatedRouteSummaryList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RouteSummary'
        next_cursor:
          type: string
          nullable: true
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        url:
          type: string
          readOnly: true
        thumbnail_url:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
        blurhash:
          type: string
          readOnly: true
        upload_state:
          allOf:
          - $ref: '#/components/schemas/UploadState'
          readOnly: true
      required:
      - blurhash
      - height
      - id
      - thumbnail_url
      - upload_state
      - url
      - width
    Place:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/Kind'
          readOnly: true
        context:
          type: string
          readOnly: true
          description: The enclosing neighbourhood, city or country.
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        zoom:
          type: integer
          readOnly: true
      required:
      - context
      - kind
      - lat
      - lng
      - name
      - zoom
    PlaceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
          readOnly: true
        next_cursor:
          type: string
          readOnly: true
          nullable: true
          description: 'Null: there is one page.'
      required:
      - next_cursor
      - results
    RouteSummary:
      type: object
      description: A route in a list.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        owner:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
          nullable: true
        theme:
          allOf:
          - $ref: '#/components/schemas/Theme'
          readOnly: true
        distance_m:
          type: integer
          readOnly: true
          description: The length of the line.
        duration_s:
          type: integer
          readOnly: true
          description: The walking time.
        stop_count:
          type: integer
          readOnly: true
        cover_photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
          description: Of the first three stops.
        lat:
          type: number
          format: double
          nullable: true
          readOnly: true
          description: Of the first stop.
        lng:
          type: number
          format: double
          nullable: true
          readOnly: true
          description: Of the first stop.
        start_distance_m:
          type: number
          format: double
          readOnly: true
          nullable: true
          description: From the request's position to the first stop.
        follower_count:
          type: integer
          readOnly: true
        is_following:
          type: boolean
          readOnly: true
        is_saved:
          type: boolean
          readOnly: true
        has_changed:
          type: boolean
          readOnly: true
          description: Since the viewer followed the route.
        is_approximate:
          type: boolean
          readOnly: true
        is_incomplete:
          type: boolean
          readOnly: true
        visibility:
          allOf:
          - $ref: '#/components/schemas/Visibility'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ContentStatus'
          readOnly: true
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - cover_photos
      - distance_m
      - duration_s
      - follower_count
      - has_changed
      - id
      - is_approximate
      - is_following
      - is_incomplete
      - is_saved
      - lat
      - lng
      - owner
      - published_at
      - start_distance_m
      - status
      - stop_count
      - theme
      - title
      - updated_at
      - visibility
    Style:
      enum:
      - graffiti
      - lettering
      - stencil
      - paste_up
      - mosaic
      - realism
      - illustration
      - abstract
      - sticker
      - other
      type: string
    Theme:
      enum:
      - portrait
      - animals
      - nature
      - social
      - history
      - fantasy
      - pop_culture
      - geometric
      - neighbourhood
      - other
      type: string
    UploadState:
      enum:
      - pending
      - uploaded
      - failed
      type: string
    UserSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        handle:
          type: string
          readOnly: true
        display_name:
          type: string
          readOnly: true
        avatar_url:
          type: string
          nullable: true
          readOnly: true
        is_artist:
          type: boolean
          readOnly: true
      required:
      - avatar_url
      - display_name
      - handle
      - id
      - is_artist
    Visibility:
      enum:
      - public
      - followers
      - private
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
