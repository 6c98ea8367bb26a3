openapi: 3.0.3
info:
  title: Murada API
  version: 1.0.0
paths:
  /artist-names:
    get:
      operationId: list_artist_names
      description: Returns up to ten free-text artist credits that match q.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - artist-names
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArtistNameList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/apple:
    post:
      operationId: sign_in_with_apple
      description: Exchanges an Apple ID token, requested with the SHA-256 of `nonce`,
        for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleIdTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/google:
    post:
      operationId: sign_in_with_google
      description: Exchanges a Google ID token, requested with the SHA-256 of `nonce`,
        for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/magic:
    post:
      operationId: request_sign_in_link
      description: Mails a sign-in link and code. Answers 202 whether or not the account
        exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInLinkRequest'
        required: true
      security:
      - {}
      responses:
        '202':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/refresh:
    post:
      operationId: refresh_session
      description: Rotates the token pair. Answers 401 once the session has ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/sign-out:
    post:
      operationId: sign_out
      description: Ends the session of `refresh` and removes its device's push token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/verify:
    post:
      operationId: verify_sign_in
      description: Exchanges a mail's token or code for a session, and creates the
        account if needed.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /blocks:
    get:
      operationId: list_blocked_users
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
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRelatedUserList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /blocks/{user_id}:
    put:
      operationId: create_block
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_block
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /comments/{comment_id}:
    patch:
      operationId: update_comment
      parameters:
      - in: path
        name: comment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCommentEditRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_comment
      parameters:
      - in: path
        name: comment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /feed:
    get:
      operationId: list_feed
      description: Murals and routes by followed users, and works credited to followed
        artists.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 400
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 50
          minimum: 1
          default: 20
      tags:
      - feed
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /follows:
    post:
      operationId: create_follow
      description: Follows a user or route. The status is `pending` until a private
        profile approves.
      tags:
      - follows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /follows/{target_type}/{target_id}:
    delete:
      operationId: delete_follow
      parameters:
      - in: path
        name: target_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: target_type
        schema:
          type: string
          enum:
          - route
          - user
        required: true
      tags:
      - follows
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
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
  /likes:
    put:
      operationId: set_like
      tags:
      - likes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LikeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeState'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: get_me
      description: The signed-in user's profile and settings.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: update_me
      description: Changes the given profile fields and settings.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_account
      description: Deletes the account and ends its sessions. This cannot be undone.
      parameters:
      - in: query
        name: murals
        schema:
          enum:
          - delete
          - anonymize
          type: string
          default: delete
          minLength: 1
        description: '`anonymize` keeps the public murals without an owner.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/avatar:
    put:
      operationId: upload_avatar
      description: Replaces the avatar with the central square of `file`.
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AvatarRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: remove_avatar
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/device:
    put:
      operationId: register_device
      description: Stores the push token of this session's device until the session
        ends.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/export:
    get:
      operationId: export_own_data
      description: The signed-in user's data as JSON files, with their photos, in
        one ZIP archive.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/follow-requests:
    get:
      operationId: list_follow_requests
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
                $ref: '#/components/schemas/PaginatedRelatedUserList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/follow-requests/{user_id}:
    put:
      operationId: approve_follow_request
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: decline_follow_request
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/followed-routes:
    get:
      operationId: list_followed_routes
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
  /me/followers/{user_id}:
    delete:
      operationId: remove_follower
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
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
  /me/saved-murals:
    get:
      operationId: list_saved_murals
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
  /me/saved-routes:
    get:
      operationId: list_saved_routes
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
  /me/seen-murals:
    get:
      operationId: list_seen_murals
      description: The signed-in user's private seen log, latest first.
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
  /moderation/dismiss:
    post:
      operationId: dismiss_reports
      description: Restores the item, and exempts it from automatic hiding until it
        is edited.
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportTargetRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /moderation/hide:
    post:
      operationId: hide_reported_item
      description: Upholds the item's open reports. For a user, this suspends the
        account.
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportTargetRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /moderation/queue:
    get:
      operationId: list_reported_items
      description: Lists the items with open reports, the longest waiting first.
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
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQueueItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals:
    get:
      operationId: list_murals
      description: Searches murals. `distance_m` is measured from lat and lng, or
        from bbox's centre.
      parameters:
      - in: query
        name: artist_name
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: bbox
        schema:
          type: string
        description: west,south,east,north
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: distance
        schema:
          type: number
          format: double
          maximum: 20000
          minimum: 0.001
        description: A radius in km.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: include_gone
        schema:
          type: boolean
          default: false
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: only_unseen
        schema:
          type: boolean
          default: false
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - popular
          - nearest
          type: string
          default: newest
          minLength: 1
      - in: query
        name: style
        schema:
          type: array
          items:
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
      - in: query
        name: tab
        schema:
          enum:
          - murals
          - artists
          - routes
          - tags
          type: string
          default: murals
          minLength: 1
        description: Selects what q matches.
      - in: query
        name: tag
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: theme
        schema:
          type: array
          items:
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
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - murals
      security:
      - jwtAuth: []
      - {}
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
    post:
      operationId: create_mural
      description: Declares a mural, which is published once every photo in `photo_ids`
        is processed.
      tags:
      - murals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateMuralRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuralDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuralDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals/{mural_id}:
    get:
      operationId: get_mural
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuralDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: update_mural
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMuralRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuralDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_mural
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals/{mural_id}/comments:
    get:
      operationId: list_comments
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
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: create_comment
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCommentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals/{mural_id}/credit:
    delete:
      operationId: remove_credit
      description: Lets the linked artist remove their credit.
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals/{mural_id}/photos:
    post:
      operationId: upload_photo
      description: Receives the file of a photo that the mural declares in `photo_ids`.
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadPhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals/{mural_id}/sighting:
    put:
      operationId: set_sighting
      description: Records that the user saw the work, or found it gone.
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetSightingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuralPresence'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_sighting
      description: Undoes the user's seen mark or gone report.
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - murals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MuralPresence'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals/duplicates:
    get:
      operationId: find_duplicates
      description: Lists up to three murals within 15 m that have a similar title,
        nearest first.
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
      - in: query
        name: title
        schema:
          type: string
          minLength: 1
          maxLength: 80
        required: true
      tags:
      - murals
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuplicateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /murals/pins:
    get:
      operationId: list_mural_pins
      description: Returns up to 200 murals as pins, most popular first, or else one
        feature a cell.
      parameters:
      - in: query
        name: artist_name
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: bbox
        schema:
          type: string
        description: west,south,east,north
        required: true
      - in: query
        name: distance
        schema:
          type: number
          format: double
          maximum: 20000
          minimum: 0.001
        description: A radius in km.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: include_gone
        schema:
          type: boolean
          default: false
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: only_unseen
        schema:
          type: boolean
          default: false
      - in: query
        name: profile
        schema:
          type: string
          default: ''
          maxLength: 100
        description: A handle. Keeps the murals of that profile.
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - popular
          - nearest
          type: string
          default: newest
          minLength: 1
      - in: query
        name: style
        schema:
          type: array
          items:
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
      - in: query
        name: tab
        schema:
          enum:
          - murals
          - artists
          - routes
          - tags
          type: string
          default: murals
          minLength: 1
        description: Selects what q matches.
      - in: query
        name: tag
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: theme
        schema:
          type: array
          items:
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
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: zoom
        schema:
          type: number
          format: double
          maximum: 24
          minimum: 0
        required: true
      tags:
      - murals
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinCollection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications:
    get:
      operationId: list_notifications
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
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/read:
    post:
      operationId: mark_notifications_read
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/unread-count:
    get:
      operationId: get_unread_count
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /photos/{photo_id}.jpg:
    get:
      operationId: get_photo
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports:
    post:
      operationId: create_report
      description: Reports an item, once for each reporter. Three open reports hide
        it.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /routes:
    get:
      operationId: list_routes
      description: Searches complete routes. A route's position is that of its first
        stop.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        description: west,south,east,north
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: distance
        schema:
          type: number
          format: double
          maximum: 20000
          minimum: 0.001
        description: A radius in km.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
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
          default: ''
          maxLength: 100
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - popular
          - nearest
          type: string
          default: newest
          minLength: 1
      - in: query
        name: tag
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: theme
        schema:
          type: array
          items:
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
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - routes
      security:
      - jwtAuth: []
      - {}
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
    post:
      operationId: create_route
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRouteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /routes/{route_id}:
    get:
      operationId: get_route
      parameters:
      - in: path
        name: route_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: update_route
      parameters:
      - in: path
        name: route_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateRouteRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: delete_route
      parameters:
      - in: path
        name: route_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /routes/{route_id}/gpx:
    get:
      operationId: export_route_gpx
      description: The stops as waypoints, and the line as a track.
      parameters:
      - in: path
        name: route_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/gpx+xml:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /routes/{route_id}/seen:
    put:
      operationId: mark_route_seen
      description: Clears the follower's `has_changed`, unless the route has changed
        since `updated_at`.
      parameters:
      - in: path
        name: route_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteSeenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /routes/{route_id}/stops/{mural_id}:
    put:
      operationId: add_route_stop
      description: Appends the mural to the route, unless it is a stop already.
      parameters:
      - in: path
        name: mural_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: route_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /routes/generate:
    post:
      operationId: generate_walk
      description: Picks and orders the best murals that fit the time, from the given
        position.
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GenerateWalkRequest'
        required: true
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeneratedWalk'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /routes/preview:
    post:
      operationId: preview_route
      description: The line through the points. The best order keeps the first point
        first.
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewRouteRequest'
        required: true
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoutePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /saves:
    put:
      operationId: set_save
      tags:
      - saves
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SaveState'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /styles:
    get:
      operationId: list_styles
      description: Returns each style that has a mural, with the thumbnail of its
        most popular one.
      tags:
      - styles
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StyleCoverList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tags:
    get:
      operationId: list_tags
      description: Searches the tags of the murals that the viewer sees, in alphabetical
        order.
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
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - tags
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTagResultList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /thumbnails/{photo_id}.jpg:
    get:
      operationId: get_thumbnail
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thumbnails
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users:
    get:
      operationId: list_users
      description: Searches handles and display names. Artists come first, and then
        the most followed.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: is_artist
        schema:
          type: boolean
          default: false
        description: True keeps only artists.
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - users
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserResultList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users/{handle}:
    get:
      operationId: get_profile
      parameters:
      - in: path
        name: handle
        schema:
          type: string
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users/{handle}/followers:
    get:
      operationId: list_followers
      description: Empty for a private profile that the viewer does not follow.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      tags:
      - users
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRelatedUserList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users/{handle}/following:
    get:
      operationId: list_following
      description: Empty for a private profile that the viewer does not follow.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      tags:
      - users
      security:
      - jwtAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRelatedUserList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users/{handle}/murals:
    get:
      operationId: list_profile_murals
      description: Empty for a private profile that the viewer does not follow.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      tags:
      - users
      security:
      - jwtAuth: []
      - {}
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
  /users/{handle}/routes:
    get:
      operationId: list_profile_routes
      description: Empty for a private profile that the viewer does not follow.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 50
      tags:
      - users
      security:
      - jwtAuth: []
      - {}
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
    AppleIdTokenRequest:
      type: object
      properties:
        id_token:
          type: string
          minLength: 1
          maxLength: 4096
        nonce:
          type: string
          minLength: 16
          maxLength: 256
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: en
        authorization_code:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - id_token
      - nonce
    ArtistName:
      type: object
      description: An artist who is credited by name and has no account.
      properties:
        name:
          type: string
          readOnly: true
        mural_count:
          type: integer
          readOnly: true
      required:
      - mural_count
      - name
    ArtistNameList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArtistName'
          readOnly: true
      required:
      - results
    AvatarRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Comment:
      type: object
      description: A comment. A deleted one keeps its row, without author or body.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mural_id:
          type: string
          format: uuid
          readOnly: true
        author:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
          nullable: true
        body:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/CommentStatus'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        edited_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        can_edit:
          type: boolean
          readOnly: true
        can_delete:
          type: boolean
          readOnly: true
        editable_until:
          type: string
          format: date-time
          nullable: true
          readOnly: true
      required:
      - author
      - body
      - can_delete
      - can_edit
      - created_at
      - editable_until
      - edited_at
      - id
      - mural_id
      - status
    CommentStatus:
      enum:
      - visible
      - hidden
      - deleted
      type: string
    ContentKind:
      enum:
      - mural
      - route
      type: string
    ContentStatus:
      enum:
      - active
      - hidden
      - deleted
      type: string
    CreateMuralRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 1
        description:
          type: string
          maxLength: 1000
        artist_id:
          type: string
          format: uuid
          nullable: true
        artist_name:
          type: string
          maxLength: 80
        style:
          $ref: '#/components/schemas/Style'
        theme:
          $ref: '#/components/schemas/Theme'
        created_date:
          type: string
          format: date
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/TagRequest'
          maxItems: 10
        id:
          type: string
          format: uuid
      required:
      - id
      - lat
      - lng
      - photo_ids
      - title
    CreateReportRequest:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/ReportTargetType'
        target_id:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - id
      - reason
      - target_id
      - target_type
    CreateRouteRequest:
      type: object
      description: Without `tags`, the route is tagged with the neighbourhoods of
        its stops.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 1000
        theme:
          $ref: '#/components/schemas/Theme'
        visibility:
          $ref: '#/components/schemas/Visibility'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/RouteTagRequest'
          maxItems: 10
        mural_ids:
          type: array
          items:
            type: string
            format: uuid
          description: 2 to 30 stops.
        id:
          type: string
          format: uuid
      required:
      - id
      - mural_ids
      - title
    DeviceRequest:
      type: object
      properties:
        push_token:
          type: string
          minLength: 1
          maxLength: 512
      required:
      - push_token
    DuplicateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MuralSummary'
          readOnly: true
      required:
      - results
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
    FeatureCollectionType:
      enum:
      - FeatureCollection
      type: string
    FeatureType:
      enum:
      - Feature
      type: string
    FeedItem:
      type: object
      description: 'A mural or a route: the other field is null.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/ContentKind'
          readOnly: true
        published_at:
          type: string
          format: date-time
          readOnly: true
        is_credit:
          type: boolean
          readOnly: true
          description: The viewer follows the mural's artist, not its owner.
        mural:
          allOf:
          - $ref: '#/components/schemas/MuralSummary'
          readOnly: true
          nullable: true
        route:
          allOf:
          - $ref: '#/components/schemas/RouteSummary'
          readOnly: true
          nullable: true
      required:
      - id
      - is_credit
      - mural
      - published_at
      - route
      - type
    FeedPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedItem'
          readOnly: true
        next_cursor:
          type: string
          readOnly: true
          nullable: true
      required:
      - next_cursor
      - results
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
    FollowRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        target_type:
          $ref: '#/components/schemas/FollowTargetType'
        target_id:
          type: string
          format: uuid
      required:
      - id
      - target_id
      - target_type
    FollowResult:
      type: object
      properties:
        status:
          allOf:
          - $ref: '#/components/schemas/FollowState'
          readOnly: true
        follower_count:
          type: integer
          readOnly: true
      required:
      - follower_count
      - status
    FollowState:
      enum:
      - none
      - pending
      - accepted
      type: string
    FollowTargetType:
      enum:
      - user
      - route
      type: string
    GenerateWalkRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        duration_s:
          type: integer
          maximum: 14400
          minimum: 600
        styles:
          type: array
          items:
            $ref: '#/components/schemas/Style'
        themes:
          type: array
          items:
            $ref: '#/components/schemas/Theme'
        only_unseen:
          type: boolean
          default: false
        is_loop:
          type: boolean
          default: false
          description: End at the start.
      required:
      - duration_s
      - lat
      - lng
    GeneratedWalk:
      type: object
      description: '`legs[i]` arrives at `stops[i]`; a loop has one more leg, back
        to the start.'
      properties:
        geometry:
          type: string
          readOnly: true
          description: An encoded polyline of precision 5; empty without legs.
        legs:
          type: array
          items:
            $ref: '#/components/schemas/Leg'
          readOnly: true
        distance_m:
          type: integer
          readOnly: true
        duration_s:
          type: integer
          readOnly: true
          description: The walking time.
        is_approximate:
          type: boolean
          readOnly: true
        stops:
          type: array
          items:
            $ref: '#/components/schemas/MuralSummary'
          readOnly: true
          description: Empty when fewer than two murals fit.
        total_duration_s:
          type: integer
          readOnly: true
          description: With two minutes at each stop.
        nearest_area:
          allOf:
          - $ref: '#/components/schemas/MuralArea'
          readOnly: true
          nullable: true
          description: Only when `stops` is empty.
      required:
      - distance_m
      - duration_s
      - geometry
      - is_approximate
      - legs
      - nearest_area
      - stops
      - total_duration_s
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
    IdTokenRequest:
      type: object
      properties:
        id_token:
          type: string
          minLength: 1
          maxLength: 4096
        nonce:
          type: string
          minLength: 16
          maxLength: 256
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          default: en
      required:
      - id_token
      - nonce
    Leg:
      type: object
      description: The part of a line between two consecutive points.
      properties:
        geometry:
          type: string
          readOnly: true
          description: An encoded polyline of precision 5.
        distance_m:
          type: integer
          readOnly: true
        duration_s:
          type: integer
          readOnly: true
      required:
      - distance_m
      - duration_s
      - geometry
    LikeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mural_id:
          type: string
          format: uuid
        is_liked:
          type: boolean
      required:
      - id
      - is_liked
      - mural_id
    LikeState:
      type: object
      properties:
        is_liked:
          type: boolean
          readOnly: true
        like_count:
          type: integer
          readOnly: true
      required:
      - is_liked
      - like_count
    Locale:
      enum:
      - es
      - en
      - ca
      type: string
    MarkReadRequest:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: Leaves notifications created after this time unread.
    Me:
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
        email:
          type: string
          format: email
          readOnly: true
        bio:
          type: string
          readOnly: true
        locale:
          allOf:
          - $ref: '#/components/schemas/Locale'
          readOnly: true
        home_city:
          type: string
          readOnly: true
        home_lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        home_lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        profile_public:
          type: boolean
          readOnly: true
        show_location:
          type: boolean
          readOnly: true
        disabled_notification_types:
          type: array
          items:
            $ref: '#/components/schemas/NotificationType'
          readOnly: true
        is_moderator:
          type: boolean
          readOnly: true
        has_generated_handle:
          type: boolean
          readOnly: true
        follower_count:
          type: integer
          readOnly: true
        following_count:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - avatar_url
      - bio
      - created_at
      - disabled_notification_types
      - display_name
      - email
      - follower_count
      - following_count
      - handle
      - has_generated_handle
      - home_city
      - home_lat
      - home_lng
      - id
      - is_artist
      - is_moderator
      - locale
      - profile_public
      - show_location
    MuralArea:
      type: object
      properties:
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        name:
          type: string
          readOnly: true
          description: The neighbourhood; empty when unknown.
        distance_m:
          type: integer
          readOnly: true
        mural_count:
          type: integer
          readOnly: true
      required:
      - distance_m
      - lat
      - lng
      - mural_count
      - name
    MuralDetail:
      type: object
      description: Everything that the first view of a mural shows.
      properties:
        is_gone:
          type: boolean
          readOnly: true
        is_seen:
          type: boolean
          readOnly: true
        gone_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        confirmed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        sighting_state:
          allOf:
          - $ref: '#/components/schemas/SightingState'
          readOnly: true
          nullable: true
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
        is_liked:
          type: boolean
          readOnly: true
        is_saved:
          type: boolean
          readOnly: true
        description:
          type: string
          readOnly: true
        created_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        is_location_hidden:
          type: boolean
          readOnly: true
        artist_follow_status:
          allOf:
          - $ref: '#/components/schemas/FollowState'
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
        tags:
          type: array
          items:
            $ref: '#/components/schemas/MuralTag'
          readOnly: true
        latest_comments:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
          readOnly: true
        nearby:
          type: array
          items:
            $ref: '#/components/schemas/MuralSummary'
          readOnly: true
        more_by_artist:
          type: array
          items:
            $ref: '#/components/schemas/MuralSummary'
          readOnly: true
        can_edit:
          type: boolean
          readOnly: true
        can_delete:
          type: boolean
          readOnly: true
        can_remove_credit:
          type: boolean
          readOnly: true
        can_report:
          type: boolean
          readOnly: true
      required:
      - address
      - artist
      - artist_follow_status
      - artist_name
      - can_delete
      - can_edit
      - can_remove_credit
      - can_report
      - comment_count
      - confirmed_at
      - cover_photo
      - created_at
      - created_date
      - description
      - distance_m
      - gone_at
      - id
      - is_gone
      - is_liked
      - is_location_hidden
      - is_saved
      - is_seen
      - lat
      - latest_comments
      - like_count
      - lng
      - more_by_artist
      - nearby
      - neighbourhood
      - owner
      - photo_count
      - photos
      - published_at
      - save_count
      - sighting_state
      - status
      - style
      - tags
      - theme
      - title
      - updated_at
      - visibility
    MuralPresence:
      type: object
      description: Whether the work is still there, and what the viewer reported.
      properties:
        is_gone:
          type: boolean
          readOnly: true
        is_seen:
          type: boolean
          readOnly: true
        gone_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        confirmed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        sighting_state:
          allOf:
          - $ref: '#/components/schemas/SightingState'
          readOnly: true
          nullable: true
      required:
      - confirmed_at
      - gone_at
      - is_gone
      - is_seen
      - sighting_state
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
    MuralTag:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/TagKind'
          readOnly: true
        is_neighbourhood:
          type: boolean
          readOnly: true
          description: The server derived it from lat and lng.
      required:
      - is_neighbourhood
      - kind
      - name
    NewCommentRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 500
        id:
          type: string
          format: uuid
      required:
      - body
      - id
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/NotificationType'
          readOnly: true
        actor:
          allOf:
          - $ref: '#/components/schemas/RelatedUser'
          readOnly: true
        target_type:
          allOf:
          - $ref: '#/components/schemas/NotificationTargetType'
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
        target_title:
          type: string
          readOnly: true
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
          readOnly: true
          description: Of the mural or the route's first stop.
        comment_body:
          type: string
          readOnly: true
          nullable: true
        is_actor_artist:
          type: boolean
          readOnly: true
          description: The actor is credited for the mural and did not add it.
        read:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - actor
      - comment_body
      - created_at
      - id
      - is_actor_artist
      - photo
      - read
      - target_id
      - target_title
      - target_type
      - type
    NotificationTargetType:
      enum:
      - mural
      - route
      - user
      type: string
    NotificationType:
      enum:
      - new_mural
      - new_route
      - comment
      - like
      - follow
      - follow_request
      - credit
      type: string
    PaginatedCommentList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        next_cursor:
          type: string
          nullable: true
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
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next_cursor:
          type: string
          nullable: true
    PaginatedQueueItemList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueueItem'
        next_cursor:
          type: string
          nullable: true
    PaginatedRelatedUserList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RelatedUser'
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
    PaginatedTagResultList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TagResult'
        next_cursor:
          type: string
          nullable: true
    PaginatedUserResultList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserResult'
        next_cursor:
          type: string
          nullable: true
    PatchedCommentEditRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 500
    PatchedMeUpdateRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 2
          maxLength: 40
        handle:
          type: string
          minLength: 1
          maxLength: 100
        bio:
          type: string
          maxLength: 300
        is_artist:
          type: boolean
        locale:
          $ref: '#/components/schemas/Locale'
        home_city:
          type: string
          maxLength: 120
        home_lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        home_lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        profile_public:
          type: boolean
        show_location:
          type: boolean
        disabled_notification_types:
          type: array
          items:
            $ref: '#/components/schemas/NotificationType'
          maxItems: 20
    PatchedUpdateMuralRequest:
      type: object
      description: An omitted field keeps its value. `photo_ids` reorders, removes
        and declares photos.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 1
        description:
          type: string
          maxLength: 1000
        artist_id:
          type: string
          format: uuid
          nullable: true
        artist_name:
          type: string
          maxLength: 80
        style:
          $ref: '#/components/schemas/Style'
        theme:
          $ref: '#/components/schemas/Theme'
        created_date:
          type: string
          format: date
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/TagRequest'
          maxItems: 10
    PatchedUpdateRouteRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 1000
        theme:
          $ref: '#/components/schemas/Theme'
        visibility:
          $ref: '#/components/schemas/Visibility'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/RouteTagRequest'
          maxItems: 10
        mural_ids:
          type: array
          items:
            type: string
            format: uuid
          description: 2 to 30 stops.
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
    PhotoUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        storage_key:
          type: string
          readOnly: true
        upload_state:
          allOf:
          - $ref: '#/components/schemas/UploadState'
          readOnly: true
      required:
      - id
      - storage_key
      - upload_state
    PinCollection:
      type: object
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/FeatureCollectionType'
          readOnly: true
        features:
          type: array
          items:
            $ref: '#/components/schemas/PinFeature'
          readOnly: true
      required:
      - features
      - type
    PinFeature:
      type: object
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/FeatureType'
          readOnly: true
        geometry:
          allOf:
          - $ref: '#/components/schemas/PointGeometry'
          readOnly: true
        properties:
          allOf:
          - $ref: '#/components/schemas/PinProperties'
          readOnly: true
      required:
      - geometry
      - properties
      - type
    PinProperties:
      type: object
      description: A cluster has only `mural_count`. A pin has every property.
      properties:
        mural_count:
          type: integer
        id:
          type: string
          format: uuid
        title:
          type: string
        artist_handle:
          type: string
          nullable: true
        artist_name:
          type: string
        address:
          type: string
        thumbnail_url:
          type: string
          format: uri
        like_count:
          type: integer
        photo_count:
          type: integer
        is_gone:
          type: boolean
        is_saved:
          type: boolean
        is_seen:
          type: boolean
      required:
      - mural_count
    Place:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/PlaceKind'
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
    PlaceKind:
      enum:
      - street
      - neighbourhood
      - city
      type: string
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
    PointGeometry:
      type: object
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/PointType'
          readOnly: true
        coordinates:
          type: array
          items:
            type: number
            format: double
          readOnly: true
          maxItems: 2
          minItems: 2
      required:
      - coordinates
      - type
    PointType:
      enum:
      - Point
      type: string
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    PreviewRouteRequest:
      type: object
      properties:
        points:
          type: array
          items:
            $ref: '#/components/schemas/PositionRequest'
          description: 2 to 30 points.
        should_optimize:
          type: boolean
          default: false
      required:
      - points
    Profile:
      type: object
      description: The mural counts and the cover photo include only what the viewer
        may see.
      properties:
        user:
          allOf:
          - $ref: '#/components/schemas/ProfileUser'
          readOnly: true
        is_own:
          type: boolean
          readOnly: true
        can_view_content:
          type: boolean
          readOnly: true
        follows_viewer:
          type: boolean
          readOnly: true
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          readOnly: true
          nullable: true
        mural_count:
          type: integer
          readOnly: true
        credited_count:
          type: integer
          readOnly: true
        seen_credited_count:
          type: integer
          readOnly: true
          description: Seen by the viewer.
        follow_request_count:
          type: integer
          readOnly: true
          description: 0 on another user's profile.
      required:
      - can_view_content
      - cover_photo
      - credited_count
      - follow_request_count
      - follows_viewer
      - is_own
      - mural_count
      - seen_credited_count
      - user
    ProfileUser:
      type: object
      description: A user with the viewer's follow status, which is all that a follow
        button needs.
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
        profile_public:
          type: boolean
          readOnly: true
        follow_status:
          allOf:
          - $ref: '#/components/schemas/FollowState'
          readOnly: true
        bio:
          type: string
          readOnly: true
        follower_count:
          type: integer
          readOnly: true
        following_count:
          type: integer
          readOnly: true
      required:
      - avatar_url
      - bio
      - display_name
      - follow_status
      - follower_count
      - following_count
      - handle
      - id
      - is_artist
      - profile_public
    QueueItem:
      type: object
      description: A reported item, in the field that `target_type` names. The other
        three are null.
      properties:
        target_type:
          allOf:
          - $ref: '#/components/schemas/ReportTargetType'
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
        is_hidden:
          type: boolean
          readOnly: true
          description: Whether the reports have hidden it already.
        reports:
          type: array
          items:
            $ref: '#/components/schemas/Report'
          readOnly: true
        mural:
          allOf:
          - $ref: '#/components/schemas/MuralSummary'
          readOnly: true
          nullable: true
        route:
          allOf:
          - $ref: '#/components/schemas/RouteSummary'
          readOnly: true
          nullable: true
        comment:
          allOf:
          - $ref: '#/components/schemas/ReportedComment'
          readOnly: true
          nullable: true
        user:
          allOf:
          - $ref: '#/components/schemas/ReportedUser'
          readOnly: true
          nullable: true
      required:
      - comment
      - is_hidden
      - mural
      - reports
      - route
      - target_id
      - target_type
      - user
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - refresh
    RelatedUser:
      type: object
      description: A user with the viewer's follow status, which is all that a follow
        button needs.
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
        profile_public:
          type: boolean
          readOnly: true
        follow_status:
          allOf:
          - $ref: '#/components/schemas/FollowState'
          readOnly: true
      required:
      - avatar_url
      - display_name
      - follow_status
      - handle
      - id
      - is_artist
      - profile_public
    Report:
      type: object
      description: A report, which never names its reporter.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reason:
          allOf:
          - $ref: '#/components/schemas/ReportReason'
          readOnly: true
        note:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - note
      - reason
    ReportReason:
      enum:
      - spam
      - offensive
      - wrong_location
      - other
      type: string
    ReportTargetRequest:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/ReportTargetType'
        target_id:
          type: string
          format: uuid
      required:
      - target_id
      - target_type
    ReportTargetType:
      enum:
      - mural
      - route
      - comment
      - user
      type: string
    ReportedComment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mural_id:
          type: string
          format: uuid
          readOnly: true
        author:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
          nullable: true
        body:
          type: string
          readOnly: true
      required:
      - author
      - body
      - id
      - mural_id
    ReportedUser:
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
        bio:
          type: string
          readOnly: true
      required:
      - avatar_url
      - bio
      - display_name
      - handle
      - id
      - is_artist
    RouteDetail:
      type: object
      description: '`legs[i]` joins `stops[i]` to `stops[i + 1]`.'
      properties:
        geometry:
          type: string
          readOnly: true
          description: An encoded polyline of precision 5; empty without legs.
        legs:
          type: array
          items:
            $ref: '#/components/schemas/Leg'
          readOnly: true
        distance_m:
          type: integer
          readOnly: true
        duration_s:
          type: integer
          readOnly: true
          description: The walking time.
        is_approximate:
          type: boolean
          readOnly: true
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
          description: Since the viewer followed the route or last marked it as seen.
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
        description:
          type: string
          readOnly: true
        tags:
          type: array
          items:
            $ref: '#/components/schemas/RouteTag'
          readOnly: true
        stops:
          type: array
          items:
            $ref: '#/components/schemas/MuralSummary'
          readOnly: true
        can_edit:
          type: boolean
          readOnly: true
          description: Edit, add a stop and delete.
        can_follow:
          type: boolean
          readOnly: true
        can_report:
          type: boolean
          readOnly: true
      required:
      - can_edit
      - can_follow
      - can_report
      - cover_photos
      - description
      - distance_m
      - duration_s
      - follower_count
      - geometry
      - has_changed
      - id
      - is_approximate
      - is_following
      - is_incomplete
      - is_saved
      - lat
      - legs
      - lng
      - owner
      - published_at
      - start_distance_m
      - status
      - stop_count
      - stops
      - tags
      - theme
      - title
      - updated_at
      - visibility
    RoutePreview:
      type: object
      properties:
        geometry:
          type: string
          readOnly: true
          description: An encoded polyline of precision 5; empty without legs.
        legs:
          type: array
          items:
            $ref: '#/components/schemas/Leg'
          readOnly: true
        distance_m:
          type: integer
          readOnly: true
        duration_s:
          type: integer
          readOnly: true
          description: The walking time.
        is_approximate:
          type: boolean
          readOnly: true
        order:
          type: array
          items:
            type: integer
          readOnly: true
          description: Indexes of `points`, in walking order.
      required:
      - distance_m
      - duration_s
      - geometry
      - is_approximate
      - legs
      - order
    RouteSeenRequest:
      type: object
      properties:
        updated_at:
          type: string
          format: date-time
          description: Of the route that the follower was shown.
      required:
      - updated_at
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
          description: Since the viewer followed the route or last marked it as seen.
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
    RouteTag:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        kind:
          allOf:
          - $ref: '#/components/schemas/TagKind'
          description: Defaults to place.
      required:
      - name
    RouteTagRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        kind:
          allOf:
          - $ref: '#/components/schemas/TagKind'
          description: Defaults to place.
      required:
      - name
    SaveRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        target_type:
          $ref: '#/components/schemas/ContentKind'
        target_id:
          type: string
          format: uuid
        is_saved:
          type: boolean
      required:
      - id
      - is_saved
      - target_id
      - target_type
    SaveState:
      type: object
      properties:
        is_saved:
          type: boolean
          readOnly: true
        save_count:
          type: integer
          readOnly: true
      required:
      - is_saved
      - save_count
    SetSightingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/SightingState'
        age_s:
          type: integer
          minimum: 0
          description: How long the client held the sighting unsent.
      required:
      - id
      - state
    SightingState:
      enum:
      - seen
      - gone
      type: string
    SignInLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          $ref: '#/components/schemas/Locale'
      required:
      - email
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
    StyleCover:
      type: object
      properties:
        style:
          allOf:
          - $ref: '#/components/schemas/Style'
          readOnly: true
        thumbnail_url:
          type: string
          format: uri
          readOnly: true
          nullable: true
      required:
      - style
      - thumbnail_url
    StyleCoverList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StyleCover'
          readOnly: true
      required:
      - results
    TagKind:
      enum:
      - style
      - theme
      - place
      type: string
    TagRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        kind:
          allOf:
          - $ref: '#/components/schemas/TagKind'
          default: theme
      required:
      - name
    TagResult:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/TagKind'
          readOnly: true
        mural_count:
          type: integer
          readOnly: true
          description: 100 means 100 or more.
        thumbnail_url:
          type: string
          format: uri
          readOnly: true
          nullable: true
      required:
      - kind
      - mural_count
      - name
      - thumbnail_url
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
    TokenPair:
      type: object
      properties:
        access:
          type: string
          readOnly: true
        refresh:
          type: string
          readOnly: true
      required:
      - access
      - refresh
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
          readOnly: true
      required:
      - unread_count
    UploadPhotoRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
    UploadState:
      enum:
      - pending
      - uploaded
      - failed
      type: string
    UserResult:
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
        bio:
          type: string
          readOnly: true
        profile_public:
          type: boolean
          readOnly: true
        follower_count:
          type: integer
          readOnly: true
        follow_status:
          allOf:
          - $ref: '#/components/schemas/FollowState'
          readOnly: true
        thumbnail_url:
          type: string
          format: uri
          readOnly: true
          nullable: true
          description: Of the latest credited work.
      required:
      - avatar_url
      - bio
      - display_name
      - follow_status
      - follower_count
      - handle
      - id
      - is_artist
      - profile_public
      - thumbnail_url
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
    VerificationRequest:
      type: object
      description: Either the link's `token`, or `email` and the mail's `code`.
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 4096
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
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
